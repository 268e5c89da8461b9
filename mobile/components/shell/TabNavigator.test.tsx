import { fireEventAsync, screen } from '@testing-library/react-native';

import { Screen, ScreenBannerContext, Text } from '@/components/ui';
import { renderRoutes } from '@/test/renderRoutes';

import { TabNavigator } from './TabNavigator';

// The navigator ends a transition with a timer, which must not update its state outside act().
jest.useFakeTimers();

function renderTabs({ ordersBadgeCount = 0, banner = null } = {}) {
  const tabRoutes = ['index', 'orders', 'status', 'more'].map((name) => [
    name,
    () => <Screen title={`${name} screen`} />,
  ]);
  const Layout = () => (
    <ScreenBannerContext value={banner}>
      <TabNavigator ordersBadgeCount={ordersBadgeCount} />
    </ScreenBannerContext>
  );
  return renderRoutes({ routes: { _layout: Layout, ...Object.fromEntries(tabRoutes) } });
}

it('opens and selects the pressed tab', async () => {
  await renderTabs();

  await fireEventAsync.press(screen.getByRole('tab', { name: 'Status' }));

  expect(screen.getByRole('heading', { name: 'status screen' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Status' })).toBeSelected();
});

it('includes the badge count in the accessible name of the tab', async () => {
  await renderTabs({ ordersBadgeCount: 3 });

  expect(screen.getByRole('tab', { name: 'Orders, 3 new' })).toBeOnTheScreen();
});

it('shows no back button on a tab', async () => {
  await renderTabs();

  expect(screen.queryByRole('button', { name: 'Back' })).not.toBeOnTheScreen();
});

it('shows the banner that the layout provides', async () => {
  await renderTabs({ banner: <Text>Offline</Text> });

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});
