import { useEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import type { ConnectionFieldName } from '../../utils/connectionForm';

type FieldGroup = 'address' | 'apiKey';

export interface FieldGroupProps {
  onLayout: (event: LayoutChangeEvent) => void;
  onFocus: () => void;
}

interface FormScroll {
  scrollRef: RefObject<ScrollView | null>;
  getGroupProps: (group: FieldGroup) => FieldGroupProps;
}

/** Scrolls to the focused field, which iOS leaves under the keyboard, or else to the first error. */
export function useFormScroll([invalidField]: ConnectionFieldName[]): FormScroll {
  const scrollRef = useRef<ScrollView>(null);
  const groupOffsetsRef = useRef({ address: 0, apiKey: 0 });
  const [focusedGroup, setFocusedGroup] = useState<FieldGroup>();
  const invalidGroup = invalidField && (invalidField === 'apiKey' ? 'apiKey' : 'address');
  const targetGroup = useIsKeyboardVisible() ? focusedGroup : invalidGroup;

  useEffect(() => {
    if (targetGroup) scrollRef.current?.scrollTo({ y: groupOffsetsRef.current[targetGroup] });
  }, [targetGroup]);

  return {
    scrollRef,
    getGroupProps: (group) => ({
      onLayout({ nativeEvent }) {
        groupOffsetsRef.current[group] = nativeEvent.layout.y;
      },
      onFocus: () => setFocusedGroup(group),
    }),
  };
}
