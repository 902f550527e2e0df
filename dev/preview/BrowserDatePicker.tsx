import { useState, type ReactElement } from 'react';
import type { DatePickerProps } from '../../src/types/device';

const showModal = (dialog: HTMLDialogElement | null): void =>
  dialog?.showModal();

export function BrowserDatePicker({
  label,
  value,
  confirmLabel,
  cancelLabel,
  onPick,
  onCancel,
}: DatePickerProps): ReactElement {
  const [date, setDate] = useState(value);
  return (
    <dialog ref={showModal} className="date-picker" onClose={onCancel}>
      <form action={() => onPick(date)}>
        <label>
          {label}
          <input
            required
            type="date"
            max="9999-12-31"
            value={date}
            onChange={event => setDate(event.target.value)}
          />
        </label>
        <button type="submit">{confirmLabel}</button>
        <button type="button" onClick={onCancel}>
          {cancelLabel}
        </button>
      </form>
    </dialog>
  );
}
