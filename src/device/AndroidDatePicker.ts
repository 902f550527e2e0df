import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerProps } from '../types/device';
import { toPickerDate, toPlainDate } from './pickerDates';

/**
 * Opens the system's dialog once. The library's own component would reset the
 * chosen day each time the form behind it renders.
 */
export function AndroidDatePicker(props: DatePickerProps): null {
  const pick = useEffectEvent((date: Date) => props.onPick(toPlainDate(date)));
  const cancel = useEffectEvent(() => props.onCancel());
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toPickerDate(props.value),
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, date) => pick(date),
      onDismiss: () => cancel(),
      onError: () => cancel(),
    }),
  );

  useEffect(() => {
    open();
    return () => {
      void DateTimePickerAndroid.dismiss('date');
    };
  }, []);

  return null;
}
