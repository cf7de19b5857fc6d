import { useCalendarOptIn } from '@/hooks/useCalendar';
import { useFormat } from '@/hooks/useFormat';
import { Card } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { ToggleRow } from '@/ui/ToggleRow';

export function CalendarSection() {
  const { t } = useFormat();
  const { isEnabled, source, setEnabled } = useCalendarOptIn();
  return (
    <Section title={t('ribbon.calendar.title')}>
      <Card>
        <ToggleRow
          testID="calendar-opt-in"
          label={t('ribbon.calendar.show')}
          value={isEnabled}
          onChange={(value) => void setEnabled(value)}
          caption={t(`ribbon.calendar.source.${source}`)}
        />
      </Card>
    </Section>
  );
}
