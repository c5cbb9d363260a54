import type {FakeLocale} from '../../fakes/fakeLocale';
import {OptionGroup} from './OptionGroup';

interface LocaleSectionProps {
  locale: FakeLocale;
}

const LANGUAGE_OPTIONS = {
  English: 'en',
  'English (US)': 'en-US',
  French: 'fr-FR',
  German: 'de-DE',
  Spanish: 'es-ES',
  Italian: 'it-IT',
};

export function LocaleSection({locale}: LocaleSectionProps) {
  const settings = locale.getSettings();
  return (
    <section>
      <h2>Language and region</h2>
      <OptionGroup
        label="Language"
        options={LANGUAGE_OPTIONS}
        value={settings.formatTag}
        onSelect={locale.setLanguageTag}
      />
      <OptionGroup
        label="Time format"
        options={{'24-hour': true, '12-hour': false}}
        value={settings.uses24HourClock}
        onSelect={uses24HourClock => locale.updateSettings({uses24HourClock})}
      />
      <OptionGroup
        label="Units"
        options={{Metric: true, Imperial: false}}
        value={settings.usesMetricSystem}
        onSelect={usesMetricSystem => locale.updateSettings({usesMetricSystem})}
      />
    </section>
  );
}
