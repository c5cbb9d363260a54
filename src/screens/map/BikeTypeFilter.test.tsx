import {render, screen} from '@testing-library/react-native';
import {buildLocale} from '../../../tests/support/builders/locale';
import {LocaleContext} from '../../components/useLocale';
import {BikeTypeFilter} from './BikeTypeFilter';

it.each([
  ['en', 'Cargo bike', 'Cargo'],
  ['fr-FR', 'Vélo cargo', 'Cargo'],
  ['es-ES', 'Bici de carga', 'Carga'],
])('shortens the %s label %j to %j', (languageTag, name, expectedText) => {
  render(
    <LocaleContext value={buildLocale(languageTag)}>
      <BikeTypeFilter value={null} onChange={jest.fn()} />
    </LocaleContext>,
  );

  expect(screen.getByRole('radio', {name})).toHaveTextContent(expectedText);
});
