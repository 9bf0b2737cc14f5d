import {
  type ComponentType,
  type PropsWithChildren,
  useEffect,
  useState,
} from 'react';

/**
 * On Android the JavaScript runtime can outlive its Activity, but expo-speech
 * shuts its engine down with the Activity and never restarts it. The component
 * therefore calls `reload`, and renders nothing, when it is mounted again.
 */
export function createRemountGuard(
  reload: () => void,
): ComponentType<PropsWithChildren> {
  let hasMounted = false;
  return function RemountGuard({ children }) {
    const [isRemount] = useState(hasMounted);
    useEffect(() => {
      hasMounted = true;
      if (isRemount) reload();
    }, [isRemount]);
    return isRemount ? null : children;
  };
}
