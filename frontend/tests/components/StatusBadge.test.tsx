import { screen } from '@testing-library/react-native';
import { Card } from '../../src/components/Card';
import { StatusBadge } from '../../src/components/StatusBadge';
import * as themeModule from '../../src/shared/theme';
import { darkTheme, lightTheme } from '../../src/shared/theme/tokens';
import { renderWithProviders } from '../support/render';

test.each([
  ['surface', darkTheme.colors.success],
  ['hero', lightTheme.colors.success],
] as const)('in the dark theme, a badge on a %s card is coloured %s', async (variant, color) => {
  jest.spyOn(themeModule, 'useTheme').mockReturnValue(darkTheme);

  await renderWithProviders(
    <Card variant={variant}>
      <StatusBadge tone="success" label="Confirmed" />
    </Card>,
  );

  expect(screen.getByText('Confirmed')).toHaveStyle({ color });
});
