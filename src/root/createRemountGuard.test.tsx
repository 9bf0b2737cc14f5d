import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createRemountGuard } from './createRemountGuard';

function mountTimes(mountCount) {
  const reload = jest.fn();
  const RemountGuard = createRemountGuard(reload);
  for (let mountIndex = 0; mountIndex < mountCount; mountIndex++) {
    render(
      <RemountGuard>
        <Text>App</Text>
      </RemountGuard>,
    );
  }
  return reload;
}

describe('createRemountGuard', () => {
  it('renders the app on the first mount', () => {
    expect(mountTimes(1)).not.toHaveBeenCalled();
    expect(screen.getByText('App')).toBeVisible();
  });

  it('reloads instead of rendering on the second', () => {
    expect(mountTimes(2)).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('App')).toBeNull();
  });
});
