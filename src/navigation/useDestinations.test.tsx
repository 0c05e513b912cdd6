import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { Provider } from 'react-redux';
import { createBrowserTray } from '../../dev/browser/browserTray';
import { createInboxStore } from '../../test/support/inboxStore';
import { ServicesContext } from '../hooks/useServices';
import { createDeviceMonitor } from '../services/createDeviceMonitor';
import { useDestinations } from './useDestinations';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

function emitLink(url) {
  Linking.addEventListener.mock.calls.forEach(([, handler]) => handler({ url }));
}

async function renderNavigator({ isSignedIn = true, launchUrl = null, firstFrameUrls = [] } = {}) {
  Linking.getInitialURL.mockResolvedValue(launchUrl);
  const { tray, controls } = createBrowserTray({ permission: 'granted' }, jest.fn());
  const services = { tray, device: createDeviceMonitor() };
  firstFrameUrls.forEach(emitLink);
  const store = createInboxStore();
  const containerRef = createNavigationContainerRef();

  function Navigator({ canNavigate }) {
    useDestinations(containerRef, canNavigate);
    const routeNames = canNavigate ? ['Tabs', 'Item', 'ItemLink'] : ['SignIn'];
    return (
      <NavigationContainer ref={containerRef}>
        <Stack.Navigator key={routeNames[0]}>
          {routeNames.map(name => (
            <Stack.Screen key={name} name={name} component={EmptyScreen} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    );
  }

  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <Provider store={store}>{children}</Provider>
    </ServicesContext>
  );
  const { rerender } = render(<Navigator canNavigate={isSignedIn} />, { wrapper });
  await act(async () => {});

  return {
    store,
    signIn: () => act(async () => rerender(<Navigator canNavigate />)),
    pressPayload: payload => act(async () => controls.pressPayload(payload)),
    openLink: url => act(async () => emitLink(url)),
    getRoutes: () => containerRef.getRootState().routes,
  };
}

beforeEach(() => Linking.addEventListener.mockClear());

test('a link opens its item while the app is running', async () => {
  const { openLink, getRoutes } = await renderNavigator();
  await openLink('intray://item/OPS-14');
  expect(getRoutes()).toMatchObject([{ name: 'Tabs' }, { params: { itemKey: 'OPS-14' } }]);
});

test('a link that arrives before the navigator mounts opens its item', async () => {
  const { getRoutes } = await renderNavigator({ firstFrameUrls: ['intray://item/OPS-14'] });
  expect(getRoutes()).toMatchObject([{ name: 'Tabs' }, { params: { itemKey: 'OPS-14' } }]);
});

test('the link that launched the app opens after signing in', async () => {
  const launchUrl = 'intray://item/OPS-14?tab=chat';
  const { signIn, getRoutes } = await renderNavigator({ isSignedIn: false, launchUrl });
  await signIn();
  expect(getRoutes()).toMatchObject([
    { name: 'Tabs' },
    { params: { itemKey: 'OPS-14', tab: 'chat' } },
  ]);
});

test('a malformed payload or link opens nothing', async () => {
  const { openLink, pressPayload, getRoutes } = await renderNavigator();
  await pressPayload({ screen: 'Item' });
  await openLink('intray://item/');
  expect(getRoutes()).toMatchObject([{ name: 'Tabs' }]);
});

test('a tap for the item in view changes its tab, and a tap for another is pushed', async () => {
  const { pressPayload, getRoutes } = await renderNavigator();
  await pressPayload({ screen: 'Item', itemId: 'item-1' });
  await pressPayload({ screen: 'Item', itemId: 'item-1', tab: 'chat' });
  await pressPayload({ screen: 'Item', itemId: 'item-2' });
  expect(getRoutes().map(route => route.params)).toEqual([
    undefined,
    { itemId: 'item-1', tab: 'chat' },
    { itemId: 'item-2' },
  ]);
});

test('the item in view is reported to the store', async () => {
  const { pressPayload, store } = await renderNavigator();
  await pressPayload({ screen: 'Item', itemId: 'item-1', tab: 'chat' });
  expect(store.getState().alerts.visibleScreen).toEqual({ screen: 'Item', itemId: 'item-1' });
});
