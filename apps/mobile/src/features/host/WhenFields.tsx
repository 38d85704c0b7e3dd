import { addDays, addToWallTime, dateOf, limits, MINUTE } from '@sdt/core';
import { useState } from 'react';
import { t } from '../../i18n';
import { formatDate, formatDay, formatDuration, formatTime } from '../../i18n/format';
import {
  Calendar,
  Chip,
  ChipGroup,
  ChipRow,
  Column,
  Field,
  ListCard,
  Section,
  Sheet,
  Stepper,
} from '../../ui';
import type { TableFormState } from './use-table-form';

/** Minutes after midnight: lunch, and the hours of dinner. */
const USUAL_TIMES = [12.5, 18, 19, 20, 21].map((hour) => hour * 60);
const TIME_STEP = 15;
const DURATION_STEP = 30;

const at = (date: string, minutes: number) => addToWallTime(`${date}T00:00`, minutes * MINUTE);

/** Date and time on the venue's wall, whatever the phone's clock says. */
export function WhenFields({ form }: { form: TableFormState }) {
  const { now, start, errors } = form;
  const [picking, setPicking] = useState(false);
  const [today, date] = [dateOf(now), dateOf(start)];
  const minutes = Number(start.slice(11, 13)) * 60 + Number(start.slice(14));
  const nearDays = [today, addDays(today, 1)];
  const isFar = !nearDays.includes(date);

  const setDate = (day: string) => form.set('startLocal', at(day, minutes));
  const setTime = (time: number) => form.set('startLocal', at(date, time));
  const formatMinutes = (time: number) => formatTime(at(date, time));

  return (
    <Section title={t('host.when')}>
      <Field
        hideLabel
        label={t('host.when')}
        error={errors.startLocal ?? errors.durationMin}
        hint={form.isOnAnotherClock ? t('host.venueClock', { time: formatTime(now) }) : undefined}
      >
        <Column>
          <ChipRow label={t('host.day')}>
            {nearDays.map((day) => (
              <Chip
                key={day}
                role="radio"
                label={formatDay(day, today)}
                selected={day === date}
                onPress={() => setDate(day)}
              />
            ))}
            <Chip
              role="button"
              icon="calendar"
              label={isFar ? formatDate(date) : t('host.otherDay')}
              selected={isFar}
              onPress={() => setPicking(true)}
            />
          </ChipRow>
          <ChipGroup
            hideLabel
            scroll
            label={t('host.usualTimes')}
            options={USUAL_TIMES.map((value) => ({ value, label: formatMinutes(value) }))}
            value={minutes}
            onChange={setTime}
          />
        </Column>
        <ListCard>
          <Stepper
            label={t('host.startsAt')}
            value={minutes}
            onChange={setTime}
            min={0}
            max={24 * 60 - TIME_STEP}
            step={TIME_STEP}
            format={formatMinutes}
          />
          <Stepper
            label={t('host.duration')}
            value={form.values.durationMin}
            onChange={(value) => form.set('durationMin', value)}
            {...limits.durationMin}
            step={DURATION_STEP}
            format={formatDuration}
          />
        </ListCard>
      </Field>
      {picking && (
        <Sheet title={t('host.otherDay')} onClose={() => setPicking(false)}>
          <Calendar
            value={date}
            min={today}
            max={addDays(today, limits.daysAhead.max)}
            onChange={(day) => {
              setDate(day);
              setPicking(false);
            }}
          />
        </Sheet>
      )}
    </Section>
  );
}
