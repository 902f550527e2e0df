import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Button, Modal, StyleSheet, Text, View } from 'react-native';
import type { DatePickerProps } from '../types/device';
import { toPickerDate, toPlainDate } from './pickerDates';

/** On iOS the calendar is a bare view, so the sheet and its buttons are ours. */
export function IosDatePicker(props: DatePickerProps): ReactElement {
  const [chosen, setChosen] = useState(() => toPickerDate(props.value));

  return (
    <Modal
      animationType="slide"
      presentationStyle="formSheet"
      onRequestClose={props.onCancel}
    >
      <View style={styles.bar}>
        <Button title={props.cancelLabel} onPress={() => props.onCancel()} />
        <Text role="heading" style={styles.title}>
          {props.label}
        </Text>
        <Button
          title={props.confirmLabel}
          onPress={() => props.onPick(toPlainDate(chosen))}
        />
      </View>
      <DateTimePicker
        mode="date"
        display="inline"
        locale={props.language}
        value={chosen}
        onValueChange={(_event, date) => setChosen(date)}
        style={styles.calendar}
      />
    </Modal>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', padding: 12 },
  title: { flex: 1, textAlign: 'center', fontSize: 17, fontWeight: '600' },
  calendar: { alignSelf: 'center' },
});
