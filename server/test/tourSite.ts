import {dateAt} from '@doctor-companion/domain';
import {OPERATOR_KEY, PASSWORD} from './harness';
import {methodAndUrl} from './tour';

/** Sends a call of the tour, perhaps bent with `url`, `raw` or `headers`. */
export const attempt = (server, route, call) => {
  const {method, url} = methodAndUrl(route, call);
  return server
    .as(call.token)
    .call(method, call.url?.(url) ?? url, call.raw ?? call.body, {
      headers: call.headers,
    });
};

/** The harness's server as a site for the tour. */
export async function openSite(server) {
  const facility = await server.facility();
  const other = await server.facility({name: 'Central Hospital'});
  let count = 0;
  return {
    async send(route, call) {
      const {status, body} = await attempt(server, route, call);
      if (status >= 300) {
        throw new Error(`${route} gave ${status}: ${JSON.stringify(body)}`);
      }
      return body;
    },
    mail: async () => server.mailer.received.map(mail => mail.text),
    next: () => count++,
    today: dateAt(server.clock.now(), facility.timezone),
    operator: OPERATOR_KEY,
    staff: facility.staff.token,
    facility,
    otherFacilityId: other.id,
    doctor: {...(await server.doctor(facility)), password: PASSWORD},
  };
}
