import moment from 'moment';
import type { FormEvent } from 'react';
import { Modal } from 'react-native';
import type { DateTimePickerModalProps } from '../../src/services/datePicker/types';

const FORMATS = { date: moment.HTML5_FMT.DATE, time: moment.HTML5_FMT.TIME };

/** Like a phone's picker, it keeps the part of `value` that `mode` does not show. */
function mergeInput(
  { mode, value }: DateTimePickerModalProps,
  text: string,
): Date {
  const date = mode === 'date' ? text : moment(value).format(FORMATS.date);
  const time = mode === 'time' ? text : moment(value).format(FORMATS.time);
  return moment(`${date}T${time}`).toDate();
}

export function BrowserDateTimePickerModal(props: DateTimePickerModalProps) {
  const { isOpen, mode, title, colorScheme, onConfirm, onCancel } = props;
  const formatInput = (date?: Date) =>
    date && moment(date).format(FORMATS[mode]);

  function submitForm(event: FormEvent<HTMLFormElement>) {
    event.preventDefault();
    const text = String(new FormData(event.currentTarget).get('value'));
    onConfirm(mergeInput(props, text));
  }

  if (!isOpen) {
    return null;
  }
  return (
    <Modal transparent onRequestClose={onCancel}>
      <div className="date-picker" style={{ colorScheme }}>
        <form data-testid="date-time-picker" onSubmit={submitForm}>
          <label>
            {title}
            <input
              required
              name="value"
              type={mode}
              defaultValue={formatInput(props.value)}
              min={mode === 'time' ? undefined : formatInput(props.minimumDate)}
              max={mode === 'time' ? undefined : formatInput(props.maximumDate)}
            />
          </label>
          <button type="button" onClick={onCancel}>
            Cancel
          </button>
          <button type="submit">Confirm</button>
        </form>
      </div>
    </Modal>
  );
}
