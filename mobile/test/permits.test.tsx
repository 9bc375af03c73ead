import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { CallButton } from '../components/domain/permits/PermitButtons';

test('the call button hands the collector’s number to the dialler', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  render(<CallButton contact={{ name: 'Ibu Contoh', phone: '+620001234' }} />);
  fireEvent.press(screen.getByRole('button', { name: 'Call Ibu Contoh · +620001234' }));
  await waitFor(() => expect(openURL).toHaveBeenCalledWith('tel:+620001234'));
});
