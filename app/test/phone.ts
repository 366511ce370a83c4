import {startStandIn} from '../../server/src/stand-in/start';
import {MONDAY, OPERATOR_KEY, remoteOf} from '../../server/test/remote';
import {setClockOffset} from '../src/services/clock';
import {RequestFailure} from '../src/services/http/failure';
import {createTransport} from '../src/services/http/transport';
import {enqueued} from '../src/shared/redux/queue/slice';
import {Session} from '../src/shared/session/Session';
import {memoryKeychain, memoryStorage} from './memory';

/** Waits for something that happens by itself. */
export async function until(condition) {
  const deadline = Date.now() + 20_000;
  while (!(await condition())) {
    if (Date.now() > deadline) {
      throw new Error(`Never happened: ${condition}`);
    }
    await new Promise(resume => setTimeout(resume, 5));
  }
}

/** The app without its screens, on a keychain and a storage that outlive a restart. */
class Phone {
  storage = memoryStorage();
  keychain = memoryKeychain();
  /** Every request that left the phone. */
  requests = [];
  /** Stands between the app and the network. */
  network = (request, send) => send();

  constructor(url) {
    this.transport = createTransport(url);
  }

  get state() {
    return this.session.getState();
  }

  get provider() {
    return this.state.provider;
  }

  get data() {
    return this.provider.store.getState();
  }

  /** Starts the app, after killing the run before it without warning. */
  async launch() {
    this.kill();
    const run = (this.run = {alive: true});
    const whileAlive = store =>
      new Proxy(store, {
        get:
          (_, method) =>
          (...args) =>
            run.alive ? store[method](...args) : new Promise(() => {}),
      });
    const transport = async (request, token) => {
      if (!run.alive) {
        throw new RequestFailure('offline');
      }
      this.requests.push(request);
      return this.network(request, () => this.transport(request, token));
    };
    const device = {
      name: 'Test phone',
      keychain: whileAlive(this.keychain),
      storage: whileAlive(this.storage),
    };
    this.session = new Session(transport, device);
    await this.session.start();
    await this.provider?.restored;
  }

  kill() {
    if (this.run) {
      this.run.alive = false;
      this.provider?.close();
    }
  }

  async signIn({username, password}) {
    await this.session.signIn({identifier: username, password});
    await this.provider?.catchUp();
  }

  /** Queues a change, and returns its client id once it is stored. */
  async tap(change) {
    const {provider} = this;
    const {payload} = provider.store.dispatch(enqueued(change));
    await provider.flush();
    return payload.id;
  }

  goOffline() {
    this.network = () => Promise.reject(new RequestFailure('offline'));
  }

  goOnline() {
    this.network = (request, send) => send();
  }

  count(url) {
    return this.requests.filter(request => request.url === url).length;
  }
}

/** For each test: a stand-in, a clinic, a doctor with a booking, and a phone showing Sign-in. */
export function worldForEachTest() {
  const world = {};
  let standIn;
  beforeEach(async () => {
    setClockOffset(0);
    standIn = await startStandIn({port: 0, operatorKey: OPERATOR_KEY});
    world.server = remoteOf(standIn.url);
    await world.server.switches({now: MONDAY});
    world.clinic = await world.server.facility();
    world.doctor = await world.server.doctor(world.clinic);
    world.booking = await world.server.booking(
      world.doctor,
      '2027-05-24T09:00+03:00',
    );
    world.phone = new Phone(standIn.url);
    await world.phone.launch();
  });
  afterEach(async () => {
    world.phone.kill();
    await standIn.close();
  });
  return world;
}

export const note = (booking, text) => ({
  kind: 'bookingNote',
  bookingId: booking.id,
  note: text,
});

export const mark = (booking, status) => ({
  kind: 'bookingStatus',
  bookingId: booking.id,
  status,
  expectedUpdatedAt: booking.updatedAt,
});
