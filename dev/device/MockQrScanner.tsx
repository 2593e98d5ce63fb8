import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Text, TextInput } from 'react-native-paper';

import type { QrScannerProps } from '../../src/services/device/DeviceServices';

const SAMPLE_CODE = 'churchpresenter://connect?host=127.0.0.1&port=8765';

/** Takes a QR code's text from a field instead of the camera. */
export function MockQrScanner({ onScan }: QrScannerProps): ReactElement {
  const [codeText, setCodeText] = useState('');

  return (
    <View style={styles.container}>
      <Text style={styles.explanation}>The browser preview has no camera.</Text>
      <Button mode="contained" onPress={() => onScan(SAMPLE_CODE)}>
        Scan the sample code
      </Button>
      <TextInput
        mode="outlined"
        accessibilityLabel="Code text"
        placeholder="Or paste a code’s text"
        autoCapitalize="none"
        value={codeText}
        onChangeText={setCodeText}
      />
      <Button mode="outlined" disabled={codeText === ''} onPress={() => onScan(codeText)}>
        Scan this text
      </Button>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', gap: 12, padding: 24 },
  explanation: { textAlign: 'center' },
});
