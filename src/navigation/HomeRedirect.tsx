import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

/** For a link to a route that does not exist, or that has nothing to show. */
export function HomeRedirect(): ReactElement {
  return <Redirect href="/" />;
}
