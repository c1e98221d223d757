import { listCountries, searchPlaces, type Place } from '@swapshelf/contracts/places';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { answer } from '../../test/api';
import { renderScreen } from '../../test/render';
import { PlaceField } from './PlaceField';

const dresden = { country: 'DE', postcode: '01067', town: 'Dresden', lat: 51.06, lng: 13.72 };
const wien = { country: 'AT', postcode: null, town: 'Wien', lat: 48.21, lng: 16.37 };
const replies: Record<string, object> = {
  'DE 01067': { items: [dresden], exact: dresden },
  'AT wi': { items: [wien] },
};

const changed = jest.fn();

function Form({ initial = null }: { initial?: Place | null }) {
  const [place, setPlace] = useState(initial);
  return (
    <PlaceField
      value={place}
      onChange={(next) => {
        setPlace(next);
        changed(next);
      }}
    />
  );
}

const field = () => screen.getByLabelText('Postcode or town');

beforeEach(() => {
  answer(listCountries, { items: [{ country: 'AT' }, { country: 'DE' }], nextCursor: null });
  answer(searchPlaces, ({ query }) => ({
    items: [],
    exact: null,
    postcodes: 'central',
    ...replies[`${query.get('country')} ${query.get('q')}`],
  }));
});

test('takes a whole postcode without a tap, and drops it when the text changes', async () => {
  await renderScreen(<Form />);
  await fireEvent.changeText(field(), '01067');
  await waitFor(() => expect(changed).toHaveBeenLastCalledWith(dresden));
  await fireEvent.changeText(field(), '01067 ');
  expect(changed).toHaveBeenLastCalledWith(dresden);

  await fireEvent.changeText(field(), '37073');
  expect(changed).toHaveBeenLastCalledWith(null);
  expect(await screen.findByText(/Enter your town instead/)).toBeOnTheScreen();
});

test('another country clears the place and suggests its own towns', async () => {
  await renderScreen(<Form initial={dresden} />);
  expect(field()).toHaveDisplayValue('01067 Dresden');
  await fireEvent.press(screen.getByRole('button', { name: 'Country: Germany' }));
  await fireEvent.press(await screen.findByRole('radio', { name: 'Austria' }));
  expect(changed).toHaveBeenLastCalledWith(null);

  await fireEvent.changeText(field(), 'wi');
  await fireEvent.press(await screen.findByRole('button', { name: 'Wien' }));
  expect(changed).toHaveBeenLastCalledWith(wien);
  expect(field()).toHaveDisplayValue('Wien');
});
