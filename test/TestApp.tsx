import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { NavigationProp } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { AppState, type AppStateStatus } from 'react-native';
import { createWebSocketClass } from '../dev/inMemoryServer/createWebSocketClass';
import { InMemoryServer } from '../dev/inMemoryServer/InMemoryServer';
import { saveSignIn } from '../dev/saveSignIn';
import { createInMemoryServices } from '../dev/standIns/createInMemoryServices';
import { App } from '../src/App';
import type { Role, User } from '../src/domain/documents/types';
import type { RootParameters } from '../src/navigators/routeParameters';
import { createDataLayer } from '../src/sync/createDataLayer';
import { synchronize } from '../src/sync/synchronize';
import { SeededClub, seedUser } from './SeededClub';

interface TestAppOptions {
  /** The role of `user` in `club`. Default: admin. */
  role?: Role;
  user?: Partial<User>;
}

/**
 * The whole app against the in-memory server, for screen tests:
 *
 *     const app = new TestApp({ role: 'viewer' });
 *     const exercise = app.club.createDocument('exercise', { title: 'Rondo' });
 *     await app.launch();
 *     await app.navigate('ExerciseDetails', { exerciseId: exercise.id });
 *     expect(await screen.findByText('Rondo')).toBeVisible();
 */
export class TestApp {
  readonly server = new InMemoryServer();
  readonly services = createInMemoryServices();
  readonly user: User;
  readonly club: SeededClub;
  private readonly appStateListeners = new Set<
    (state: AppStateStatus) => void
  >();
  private readonly networkListeners = new Set<(state: NetInfoState) => void>();

  constructor({ role = 'admin', user }: TestAppOptions = {}) {
    this.user = seedUser(this.server, user);
    const owner =
      role === 'admin'
        ? this.user
        : seedUser(this.server, { displayName: 'Sam Rivera' });
    this.club = new SeededClub(this.server, owner);
    this.club.setRole(this.user, role);

    axios.defaults.adapter = this.server.adapter;
    Object.assign(globalThis, { WebSocket: createWebSocketClass(this.server) });
    jest
      .mocked(AppState.addEventListener)
      .mockImplementation((_type, listener) => {
        this.appStateListeners.add(listener);
        return { remove: () => this.appStateListeners.delete(listener) };
      });
    jest.mocked(NetInfo.addEventListener).mockImplementation(listener => {
      this.networkListeners.add(listener);
      listener(this.getNetworkState());
      return () => this.networkListeners.delete(listener);
    });
  }

  /** Launches as a returning `user` who has everything seeded so far. */
  async launch(user = this.user): Promise<void> {
    saveSignIn(this.services, this.server.database.addSignIn(user));
    await synchronize(createDataLayer(this.services));
    await this.launchWithStoredState();
  }

  /** Launches with what storage holds: at first nothing, so on Welcome. */
  async launchWithStoredState(): Promise<void> {
    // Sync updates the store between a test's steps, outside any `act`.
    Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
    render(<App services={this.services} />);
    await this.settle();
  }

  /** Kills the app and launches it again. */
  async restart(): Promise<void> {
    screen.unmount();
    await this.launchWithStoredState();
  }

  async navigate<Name extends keyof RootParameters>(
    name: Name,
    params?: RootParameters[Name],
  ): Promise<void> {
    const [firstScreen] = screen.UNSAFE_root.findAll(
      ({ props }) => 'navigation' in props && 'route' in props,
    );
    const navigation: NavigationProp<RootParameters> =
      firstScreen?.props.navigation;
    await act(async () =>
      navigation.dispatch({ type: 'NAVIGATE', payload: { name, params } }),
    );
  }

  async setOffline(isOffline: boolean): Promise<void> {
    this.server.isOffline = isOffline;
    act(() => {
      this.networkListeners.forEach(notify => notify(this.getNetworkState()));
    });
    await this.settle();
  }

  async setAppState(state: AppStateStatus): Promise<void> {
    act(() => [...this.appStateListeners].forEach(notify => notify(state)));
    await this.settle();
  }

  /** Waits until sync has exchanged every change made so far. */
  async settle(): Promise<void> {
    // The in-memory server answers within microtasks.
    await act(async () => {
      await new Promise(jest.requireActual('node:timers').setImmediate);
    });
  }

  private getNetworkState(): NetInfoState {
    return {
      type: 'wifi',
      isConnected: !this.server.isOffline,
    } as NetInfoState;
  }
}
