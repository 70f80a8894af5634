/** Caches the result of a function of primitive arguments for the life of the process. */
export function memoizeByArguments(compute) {
  const results = new Map();
  return (...args) => {
    const key = args.join('|');
    if (!results.has(key)) results.set(key, compute(...args));
    return results.get(key);
  };
}

/** Reuses the last result while every argument is identical, so that several screens share it. */
export function memoizeLastCall(compute) {
  let lastCall = null;
  return (...args) => {
    if (!lastCall?.args.every((arg, index) => arg === args[index])) {
      lastCall = { args, result: compute(...args) };
    }
    return lastCall.result;
  };
}
