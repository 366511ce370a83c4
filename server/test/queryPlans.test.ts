import Sqlite from 'better-sqlite3';
import {serverForEachTest} from './harness';
import {TOUR, routeOf} from './tour';
import {openSite} from './tourSite';

const server = serverForEachTest();
const onSqlite = process.env.TEST_DATABASE_URL ? test.skip : test;

/** A step that reads more as the platform grows, judged by the query that it serves. */
function grows(step, query) {
  const isPage = / order by .* limit /s.test(query);
  const isOfOneRecord = /"(providerId|id)" (= \?|in \(\?)/.test(query);
  if (/^SCAN (?!CONSTANT|\d+-ROW)/.test(step)) {
    return isOfOneRecord || !isPage || !step.includes('INDEX');
  }
  const [, searchedBy] = /^SEARCH .*\((.*)\)/.exec(step) ?? [];
  const isNarrow = /\b(id|providerId|entryId)=/.test(searchedBy);
  return (
    isOfOneRecord &&
    /^(facilityId|readerId|status)=/.test(searchedBy) &&
    !isNarrow
  );
}

// SQLite keeps no statistics here, so it plans an empty table as it does a full one.
onSqlite(
  "no route reads a whole table, or a whole facility for one doctor's records",
  async () => {
    const site = await openSite(server);
    const prepare = jest.spyOn(Sqlite.prototype, 'prepare');
    for (const [visit, setUp] of Object.entries(TOUR)) {
      await site.send(routeOf(visit), await setUp(site));
    }
    const [file] = prepare.mock.contexts;
    const queries = prepare.mock.calls.map(([query]) => query);
    prepare.mockRestore();

    const growing = queries.flatMap(query =>
      file
        .prepare(`explain query plan ${query}`)
        .all(Array.from(query.matchAll(/\?/g), () => 1))
        .filter(({detail}) => grows(detail, query))
        .map(({detail}) => `${detail}: ${query}`),
    );
    expect(queries.length).toBeGreaterThan(100);
    expect(growing).toEqual([]);
  },
);
