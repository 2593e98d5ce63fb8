import { useState } from 'react';
import { useSettingsStore } from '../../hooks/stores';
import { DEFAULT_PORT } from '../../services/discovery/testConnection';
import type { DesktopAddress } from '../../types/connection';
import {
  editHost,
  formatFields,
  normalizeFields,
  validateFields,
  type ConnectionFieldName,
  type ConnectionFields,
} from '../../utils/connectionForm';

export interface ConnectionForm {
  fields: ConnectionFields;
  /** Set by `submitForm`; editing a field clears its error. */
  invalidFields: ConnectionFieldName[];
  isEdited: boolean;
  /** The address whose test result is shown. Editing clears it. */
  testedAddress: DesktopAddress | null;
  editField: (name: ConnectionFieldName, text: string) => void;
  normalizeHost: () => void;
  /** The address, or null after marking the invalid fields. */
  submitForm: () => DesktopAddress | null;
  /** Fills the form and starts a test. */
  testAddress: (address: DesktopAddress) => void;
}

export function useConnectionForm(suppliedAddress: DesktopAddress | undefined): ConnectionForm {
  const settings = useSettingsStore((store) => store.settings);
  const savedFields = formatFields(settings ?? { host: '', port: DEFAULT_PORT, apiKey: null });
  const [fields, setFields] = useState(savedFields);
  const [invalidFields, setInvalidFields] = useState<ConnectionFieldName[]>([]);
  const [testedAddress, setTestedAddress] = useState<DesktopAddress | null>(null);
  const [appliedAddress, setAppliedAddress] = useState<DesktopAddress>();

  function testAddress(address: DesktopAddress): void {
    setFields(formatFields(address));
    setInvalidFields([]);
    setTestedAddress({ ...address });
  }

  if (suppliedAddress && suppliedAddress !== appliedAddress) {
    setAppliedAddress(suppliedAddress);
    // A search result or a code without a key keeps the key that was entered for the same host.
    const enteredKey =
      suppliedAddress.host === fields.host ? validateFields(fields).address?.apiKey : null;
    testAddress({ ...suppliedAddress, apiKey: suppliedAddress.apiKey ?? enteredKey ?? null });
  }

  return {
    fields,
    invalidFields,
    isEdited: JSON.stringify(fields) !== JSON.stringify(savedFields),
    testedAddress,
    testAddress,
    editField(name, text) {
      setFields(name === 'host' ? editHost(fields, text) : { ...fields, [name]: text });
      setInvalidFields(invalidFields.filter((invalidName) => invalidName !== name));
      setTestedAddress(null);
    },
    normalizeHost: () => setFields(normalizeFields),
    submitForm() {
      const validation = validateFields(fields);
      setInvalidFields(validation.invalidFields);
      if (validation.address) setFields(formatFields(validation.address));
      return validation.address;
    },
  };
}
