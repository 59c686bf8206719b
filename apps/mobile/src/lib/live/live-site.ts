import { type ChangedTopic, endpointPath, streamEndpoints } from '@keystand/shared';
import { fetch } from 'expo/fetch';
import { useConnection } from '../api/connection';
import { credentials } from '../api/credentials';
import { engine } from '../app-engine';
import { receiveDriver, refreshDrivers } from '../board/drivers';
import { reloadOpenDetails } from '../board/use-vehicle-detail';
import { changes } from '../session/actions';
import { followSite } from './follow-site';

const rarelyChangedTopics: ChangedTopic[] = ['profile', 'sites', 'employees', 'erasures', 'passes'];
const POLLS_PER_FULL_LOAD = 20;

/** Keeps the board, the drivers and the session in step with one site. */
export function startLiveSync(siteId: string) {
  const loadBoard = () => Promise.all([engine.board.refresh(), refreshDrivers(), reloadOpenDetails()]);
  const loadRarelyChanged = () => rarelyChangedTopics.forEach((topic) => changes.emit(topic));
  let polls = 0;

  return followSite({
    async open(signal) {
      // An expired token is refused here, and renewed by the polling that goes on meanwhile.
      const accessToken = (await credentials.read())?.accessToken;
      const url = useConnection.getState().apiUrl + endpointPath(streamEndpoints.site, { id: siteId });
      return fetch(url, {
        signal,
        headers: { Accept: 'text/event-stream', Authorization: `Bearer ${accessToken}` },
      });
    },
    handlers: {
      ready() {
        loadRarelyChanged();
        return loadBoard();
      },
      vehicle: engine.board.receive,
      vehicle_gone: engine.board.receiveGone,
      driver: receiveDriver,
      changed: ({ topic }) => (topic === 'payments' ? reloadOpenDetails() : changes.emit(topic)),
    },
    poll() {
      if (++polls % POLLS_PER_FULL_LOAD === 0) loadRarelyChanged();
      return loadBoard();
    },
    isBehind: () => !useConnection.getState().online || engine.board.store.getState().error !== null,
  });
}
