import { useCalendarOptIn } from '@/hooks/useCalendar';
import { useFormat } from '@/hooks/useFormat';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Toggle } from '@/ui/Toggle';

export function CalendarSection() {
  const { t } = useFormat();
  const { isEnabled, source, setEnabled } = useCalendarOptIn();
  const label = t('ribbon.calendar.show');
  return (
    <Section title={t('ribbon.calendar.title')}>
      <Card>
        <Row
          title={label}
          caption={t(`ribbon.calendar.source.${source}`)}
          trailing={
            <Toggle
              testID="calendar-opt-in"
              label={label}
              value={isEnabled}
              onChange={(value) => void setEnabled(value)}
            />
          }
        />
      </Card>
    </Section>
  );
}
