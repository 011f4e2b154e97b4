import moment from 'moment';
import {type ReactElement, useState} from 'react';
import type {TimePickerProps} from '../../../src/services/types';
import {PickerSheet} from './PickerSheet';
import {Wheel} from './Wheel';

const UNBOUNDED_DAY_COUNT = 120;

interface WheelsProps {
  picker: TimePickerProps;
  draft: Date;
  onChange: (draft: Date) => void;
}

function listNumbers(count: number): string[] {
  return Array.from({length: count}, (_, index) =>
    String(index).padStart(2, '0'),
  );
}

const HOURS_OF_DAY = listNumbers(24);
const HOURS_OF_PERIOD = Array.from({length: 12}, (_, index) =>
  String(index || 12),
);
const MINUTES = listNumbers(60);

function TimeWheels({picker, draft, onChange}: WheelsProps): ReactElement {
  const hours = picker.uses24HourClock ? HOURS_OF_DAY : HOURS_OF_PERIOD;
  const hourIndex = draft.getHours() % hours.length;
  const periodIndex = Math.floor(draft.getHours() / hours.length);
  const setHour = (hour: number): void =>
    onChange(moment(draft).hour(hour).toDate());
  return (
    <>
      <Wheel
        label="Hour"
        options={hours}
        selectedIndex={hourIndex}
        onSelect={index => setHour(periodIndex * hours.length + index)}
      />
      <Wheel
        label="Minute"
        options={MINUTES}
        selectedIndex={draft.getMinutes()}
        onSelect={index => onChange(moment(draft).minute(index).toDate())}
      />
      {!picker.uses24HourClock && (
        <Wheel
          label="Period"
          options={['AM', 'PM']}
          selectedIndex={periodIndex}
          onSelect={index => setHour(index * hours.length + hourIndex)}
        />
      )}
    </>
  );
}

function DateWheel({picker, draft, onChange}: WheelsProps): ReactElement {
  const firstDay = moment(picker.minimumDate ?? picker.value).startOf('day');
  const dayCount = picker.maximumDate
    ? moment(picker.maximumDate).diff(firstDay, 'days') + 1
    : UNBOUNDED_DAY_COUNT;
  const selectedIndex = moment(draft).diff(firstDay, 'days');
  const format = new Intl.DateTimeFormat(picker.languageTag, {
    weekday: 'short',
    day: 'numeric',
    month: 'long',
  });
  return (
    <Wheel
      label="Date"
      options={Array.from({length: dayCount}, (_, index) =>
        format.format(firstDay.clone().add(index, 'days').toDate()),
      )}
      selectedIndex={selectedIndex}
      onSelect={index =>
        onChange(
          moment(draft)
            .add(index - selectedIndex, 'days')
            .toDate(),
        )
      }
    />
  );
}

export function TimePicker(picker: TimePickerProps): ReactElement {
  const [draft, setDraft] = useState(picker.value);
  const Wheels = picker.mode === 'time' ? TimeWheels : DateWheel;
  return (
    <PickerSheet
      label="Date and time picker"
      cancelLabel={picker.cancelLabel}
      confirmLabel={picker.confirmLabel}
      onCancel={picker.onCancel}
      onConfirm={() => picker.onConfirm(draft)}>
      <div className="wheels">
        <Wheels picker={picker} draft={draft} onChange={setDraft} />
      </div>
    </PickerSheet>
  );
}
