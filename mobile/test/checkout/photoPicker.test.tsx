import { fireEvent, screen } from '@testing-library/react-native';
import { PhotoPicker } from '../../src/components/photo';
import { renderScreen } from '../support/renderScreen';

test.each([
  ['Take a photo', /cannot use your camera/],
  ['Choose a photo', /cannot open your photos/],
])('explains a denied permission after "%s" and opens the settings', async (name, expectedText) => {
  const onChange = jest.fn();
  const { platform } = await renderScreen(() => <PhotoPicker photo={null} onChange={onChange} />);
  platform.imagePicker.pickPhoto.mockResolvedValue({ status: 'denied' });

  await fireEvent.press(screen.getByRole('button', { name }));
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('button', { name: 'Settings' }));

  expect(platform.openSettings).toHaveBeenCalledTimes(1);
  expect(onChange).not.toHaveBeenCalled();
});
