import { isRecent } from './prices';

// The provider allows 30 requests a second and 60 a minute. Refreshes leave part of each limit
// unused, so that a form never waits for them.
const REFRESH_LIMITS = { concurrent: 4, perSecond: 20, perMinute: 50 };
const URGENT_LIMITS = { concurrent: 5, perSecond: 25, perMinute: 55 };
const SECOND_MS = 1000;
const MINUTE_MS = 60_000;

function createRequest(symbol) {
  const request = { symbol, isStarted: false, isUrgent: false, signals: [] };
  request.promise = new Promise((resolve) => {
    request.resolve = resolve;
  });
  return request;
}

const isAbandoned = ({ isUrgent, signals }) =>
  !isUrgent && signals.every((signal) => signal.aborted);

/**
 * Sends one request a symbol, in order of arrival and within the provider's limits.
 *
 * @param sendRequest `(symbol) => Promise<result>`, which never rejects
 * @param onResult `(symbol, result)`, called for a sent request before the next one starts
 */
export function createRequestQueue({ clock, sendRequest, onResult }) {
  const requestsBySymbol = new Map();
  const startTimes = [];
  let inFlightCount = 0;
  let timeoutId;

  const listWaitingRequests = () =>
    [...requestsBySymbol.values()].filter(({ isStarted }) => !isStarted);

  function settleRequest(request, result) {
    requestsBySymbol.delete(request.symbol);
    request.resolve(result);
  }

  function getWindowDelayMs(maxCount, windowMs) {
    const now = clock.getNow().getTime();
    const startTime = startTimes.at(-maxCount);
    return isRecent(startTime, now, windowMs) ? startTime + windowMs - now : 0;
  }

  async function runRequest(request) {
    request.isStarted = true;
    inFlightCount += 1;
    startTimes.push(clock.getNow().getTime());
    if (startTimes.length > URGENT_LIMITS.perMinute) startTimes.shift();

    const result = await sendRequest(request.symbol);
    inFlightCount -= 1;
    const isDiscarded = requestsBySymbol.get(request.symbol) !== request;
    if (!isDiscarded) {
      settleRequest(request, result);
      onResult(request.symbol, result);
    }
    startRequests();
  }

  function startRequests() {
    clearTimeout(timeoutId);
    for (const request of listWaitingRequests().filter(isAbandoned)) settleRequest(request, null);
    const waitingRequests = listWaitingRequests();
    const request = waitingRequests.find(({ isUrgent }) => isUrgent) ?? waitingRequests[0];
    if (!request) return;

    const limits = request.isUrgent ? URGENT_LIMITS : REFRESH_LIMITS;
    if (inFlightCount >= limits.concurrent) return;
    const delayMs = Math.max(
      getWindowDelayMs(limits.perSecond, SECOND_MS),
      getWindowDelayMs(limits.perMinute, MINUTE_MS),
    );
    if (delayMs > 0) {
      timeoutId = setTimeout(startRequests, delayMs);
      return;
    }
    runRequest(request);
    startRequests();
  }

  function findOrAddRequest(symbol) {
    if (!requestsBySymbol.has(symbol)) requestsBySymbol.set(symbol, createRequest(symbol));
    return requestsBySymbol.get(symbol);
  }

  /** Resolves when all of `symbols` have settled. Aborting `signal` drops those not yet sent. */
  function enqueueRefresh(symbols, signal) {
    const requests = symbols.map(findOrAddRequest);
    for (const request of requests) request.signals.push(signal);
    signal.addEventListener('abort', startRequests);
    startRequests();
    return Promise.all(requests.map(({ promise }) => promise));
  }

  /** Goes ahead of every refresh. Resolves with the result, or with null when discarded. */
  function enqueueUrgent(symbol) {
    const request = findOrAddRequest(symbol);
    request.isUrgent = true;
    startRequests();
    return request.promise;
  }

  /** Resolves every request not yet sent with `result`, and returns their symbols. */
  function settleWaitingRequests(result) {
    const waitingRequests = listWaitingRequests();
    for (const request of waitingRequests) settleRequest(request, result);
    return waitingRequests.map(({ symbol }) => symbol);
  }

  /** Also ignores the replies to the requests in flight. */
  function discardRequests() {
    clearTimeout(timeoutId);
    for (const request of [...requestsBySymbol.values()]) settleRequest(request, null);
  }

  return { enqueueRefresh, enqueueUrgent, settleWaitingRequests, discardRequests };
}
