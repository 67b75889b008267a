import { render, screen } from '@testing-library/react-native';
import { formatVatu } from '@wantaem/domain';
import { Text } from '../../src/components/Text';

it('groups the digits of a French amount with U+00A0', async () => {
  await render(<Text>{formatVatu(2800, 'fr')}</Text>);
  expect(screen.getByText(/800/).props.children).toBe('2\u00a0800\u00a0VUV');
});
