import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useDiary, useFormats, useMinute, useToday, useZone } from '@/shared/diary/hooks';
import { shiftDay, type Day, type TimeOfDay } from '@/shared/time/day';
import { MINUTE_MS } from '@/shared/time/units';
import { instantAt, wallClock, wallClockIn, type WallClock } from '@/shared/time/zone';
import { Button } from '@/shared/ui/Button';
import { Choices } from '@/shared/ui/Choices';
import { moveFocus } from '@/shared/ui/focus';
import { Notice } from '@/shared/ui/Notice';
import { Text } from '@/shared/ui/Text';
import { TimeField } from '@/shared/ui/TimeField';
import type { CheckInSession } from '../application/meals';
import { checkTime } from '../domain/checkIn';
import { AHEAD_MINUTES, BACKDATE_DAYS, daysOnOffer, earliestTime, onDay } from '../domain/mealTime';
import type { CheckInControl } from './Question';

interface Props {
  control: CheckInControl;
  session: CheckInSession;
}

/** The day and time in one line, which opens into the pickers. */
export function WhenField({ control, session }: Props): ReactElement {
  const { original, openedAt, pristine } = session;
  const { clock } = useDiary();
  const formats = useFormats();
  const today = useToday();
  const zone = useZone();
  // A time just ahead becomes valid as the minutes pass.
  useMinute();
  const { value: eatenAt, onChange, ref } = useController({ control, name: 'eatenAt' }).field;
  const opener = useRef<View>(null);
  useImperativeHandle(ref, () => ({ focus: () => moveFocus(opener.current) }));
  const [open, setOpen] = useState(false);

  const firstOffset = original?.utcOffsetMin ?? zone.offsetAt(pristine.eatenAt);
  const firstShown = wallClock(pristine.eatenAt, firstOffset);
  const untouched = eatenAt === pristine.eatenAt;
  const shown = untouched ? firstShown : wallClockIn(zone, eatenAt);
  const summary = `${formats.relativeDay(shown.day, today)}, ${formats.time(shown.time)}`;

  if (original && pristine.eatenAt < earliestTime(openedAt)) {
    return (
      <Text variant="small" tone="muted">
        {`${summary}. The time can be changed for ${BACKDATE_DAYS} days after a meal.`}
      </Text>
    );
  }

  // After a flight the shown time is the old zone's, and a change keeps it on this zone's clock.
  const here =
    untouched && firstOffset !== zone.offsetAt(eatenAt) ? instantAt(zone, shown) : eatenAt;

  function choose(to: WallClock, instant: number): void {
    const reads = ({ day, time }: WallClock): boolean => day === to.day && time === to.time;
    // Going back to the time that the form opened with is no change, whatever its seconds or zone.
    if (!reads(shown)) onChange(reads(firstShown) ? pristine.eatenAt : instant);
  }
  const chooseDay = (day: Day): void => choose({ ...shown, day }, onDay(zone, here, day));
  const chooseTime = (time: TimeOfDay): void =>
    choose({ ...shown, time }, instantAt(zone, { ...shown, time }));
  const yesterday = shiftDay(today, -1);
  const otherDay = shown.day === yesterday ? today : yesterday;
  const problem = checkTime(eatenAt, session, clock.now());
  const earliest = wallClockIn(zone, earliestTime(openedAt) + MINUTE_MS - 1);

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Button
          ref={opener}
          compact
          variant="tinted"
          icon={open ? 'chevron-up' : 'time-outline'}
          label={summary}
          spoken={`${summary}. ${open ? 'Hide day and time' : 'Change day or time'}`}
          onPress={() => setOpen(!open)}
        />
        {!open && (
          <Button
            variant="quiet"
            label={formats.relativeDay(otherDay, today)}
            onPress={() => chooseDay(otherDay)}
          />
        )}
      </View>
      {open && (
        <>
          <Choices
            look="chip"
            label="Day"
            value={shown.day}
            onChange={chooseDay}
            options={daysOnOffer(zone, openedAt, today).map((day) => ({
              value: day,
              label:
                day >= yesterday ? formats.relativeDay(day, today) : formats.date(day, 'short'),
            }))}
          />
          <TimeField label="Time" value={shown.time} onChange={chooseTime} />
        </>
      )}
      {problem === 'future' && (
        <Notice
          kind="problem"
          message={`That time is still to come. It can be at most ${AHEAD_MINUTES} minutes ahead.`}
        >
          <Button
            compact
            variant="secondary"
            label={`Yesterday ${formats.time(shown.time)}`}
            onPress={() => chooseDay(yesterday)}
          />
        </Notice>
      )}
      {problem === 'tooEarly' && (
        <Notice
          kind="problem"
          message={`A meal can be logged up to ${BACKDATE_DAYS} days back. The earliest time is ${formats.date(earliest.day, 'short')}, ${formats.time(earliest.time)}.`}
        />
      )}
    </View>
  );
}
