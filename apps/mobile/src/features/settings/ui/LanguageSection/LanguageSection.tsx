import { useFormat } from '@/hooks/useFormat';
import { useLanguageStore } from '@/store/languageStore';
import { Section } from '@/ui/Section';
import { Segmented } from '@/ui/Segmented';

export function LanguageSection() {
  const { t } = useFormat();
  const chosen = useLanguageStore(({ language }) => language);
  return (
    <Section title={t('settings.language.title')}>
      <Segmented
        label={t('settings.language.title')}
        value={chosen}
        onChange={(language) => void useLanguageStore.save({ language })}
        options={[
          { value: null, label: t('settings.language.system'), testID: 'language-system' },
          // Each in its own words, for someone who cannot read the present one.
          { value: 'en', label: 'English', testID: 'language-en' },
          { value: 'it', label: 'Italiano', testID: 'language-it' },
        ]}
      />
    </Section>
  );
}
