import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { ActionButton } from '../../src/components/ActionButton';
import { AppText } from '../../src/components/AppText';
import type { QrScannerProps } from '../../src/services/device/DeviceServices';
import { colors } from '../../src/theme/colors';
import { spacing } from '../../src/theme/layout';

const SAMPLE_CODE = 'churchpresenter://connect?host=127.0.0.1&port=8765';

/** Takes a QR code's text from a field instead of the camera. The centre is left for the target. */
export function MockQrScanner({ onScan }: QrScannerProps): ReactElement {
  const [codeText, setCodeText] = useState('');

  return (
    <View style={styles.container}>
      <View style={styles.group}>
        <AppText variant="description">The browser preview has no camera.</AppText>
        <ActionButton
          label="Scan the sample code"
          variant="primary"
          onPress={() => onScan(SAMPLE_CODE)}
        />
      </View>
      <View style={styles.group}>
        <TextInput
          mode="outlined"
          accessibilityLabel="Code text"
          placeholder="Or paste a code’s text"
          placeholderTextColor={colors.placeholderForeground}
          autoCapitalize="none"
          value={codeText}
          onChangeText={setCodeText}
        />
        <ActionButton label="Scan this text" onPress={() => onScan(codeText)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'space-between', padding: spacing.lg },
  group: { gap: spacing.md },
});
