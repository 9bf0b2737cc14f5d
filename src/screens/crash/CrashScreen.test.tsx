import { screen } from 'expo-router/testing-library';
import { createTestServices, renderApp } from '@/testing/renderApp';
import { press } from '@/testing/userActions';

describe('the crash screen', () => {
  it('leaves the data of a newer release untouched', async () => {
    const services = createTestServices();
    services.storage.values.set('schema:version', '2');
    await renderApp({ services });
    expect(screen.getByText('Please update Tolka')).toBeVisible();
    expect([...services.storage.values]).toEqual([['schema:version', '2']]);
  });

  it('starts the app on a retry after storage failed to open', async () => {
    const services = createTestServices();
    jest
      .spyOn(services.storage, 'getAllKeys')
      .mockRejectedValueOnce(new Error('locked'));
    await renderApp({ services });
    await press('Try again');
    expect(screen.getByRole('heading', { name: 'Tolka' })).toBeVisible();
  });

  it('offers a way on after a screen throws', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const { device } = await renderApp();
    const keepAwake = jest
      .spyOn(device.display, 'keepAwake')
      .mockImplementation(() => {
        throw new Error('no window');
      });
    await press('Conversation');
    expect(screen.getByText('Something went wrong')).toBeVisible();

    keepAwake.mockRestore();
    await press('Try again');
    expect(screen.queryByText('Something went wrong')).toBeNull();
  });
});
