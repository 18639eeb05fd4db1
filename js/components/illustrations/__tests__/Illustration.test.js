import {render, screen} from '@testing-library/react-native';
import {Illustration} from '../Illustration';
import {ILLUSTRATIONS} from '../illustrations';

test.each(Object.keys(ILLUSTRATIONS))('renders %s as an image labelled with its description', illustrationId => {
  render(<Illustration illustrationId={illustrationId} width={64} />);

  expect(screen.getByRole('img', {name: ILLUSTRATIONS[illustrationId].description})).toBeOnTheScreen();
});

test('returns each illustration a distinct description', () => {
  const descriptions = Object.values(ILLUSTRATIONS).map(({description}) => description);

  expect(new Set(descriptions).size).toBe(descriptions.length);
});

test('derives the height from width at a 4:3 aspect ratio', () => {
  render(<Illustration illustrationId="thyroidSolid" width={200} />);

  expect(screen.getByRole('img')).toHaveStyle({width: 200, height: 150});
});
