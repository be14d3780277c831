import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Stack, Text } from '@/components/ui';
import { useServices } from '@/services/context';
import type { DateTimePickerProps } from '@/services/types';

/** The phone's date or time picker beside its label, which the picker does not draw. */
export function DateTimeRow(pickerProps: DateTimePickerProps): ReactElement {
  const { DateTimePicker } = useServices();

  return (
    <Row>
      <Stack flex>
        <Text aria-hidden variant="bodyStrong">
          {pickerProps.accessibilityLabel}
        </Text>
      </Stack>
      <View style={styles.picker}>
        <DateTimePicker {...pickerProps} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  picker: { width: '66%' },
});
