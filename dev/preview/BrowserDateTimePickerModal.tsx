import moment from 'moment';
import type { FormEvent } from 'react';
import { Modal } from 'react-native';
import type { DateTimePickerModalProps } from '../../src/services/datePicker/types';

const INPUTS = {
  date: { type: 'date', format: moment.HTML5_FMT.DATE },
  time: { type: 'time', format: moment.HTML5_FMT.TIME },
  datetime: { type: 'datetime-local', format: moment.HTML5_FMT.DATETIME_LOCAL },
};

/** Like a phone's picker, it keeps the parts of `value` that `mode` does not show. */
function mergeInput(
  { mode, value }: DateTimePickerModalProps,
  text: string,
): Date {
  const date = moment(value).format(moment.HTML5_FMT.DATE);
  const time = moment(value).format(moment.HTML5_FMT.TIME);
  const merged = {
    date: `${text}T${time}`,
    time: `${date}T${text}`,
    datetime: text,
  };
  return moment(merged[mode]).toDate();
}

export function BrowserDateTimePickerModal(props: DateTimePickerModalProps) {
  const { isOpen, mode, title, colorScheme, onConfirm, onCancel } = props;
  const { type, format } = INPUTS[mode];
  const formatInput = (date?: Date) => date && moment(date).format(format);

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
              type={type}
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
