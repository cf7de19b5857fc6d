/** Shares one result among all callers, for as long as the arguments stay the same. */
export function rememberLast<Args extends unknown[], Result>(work: (...args: Args) => Result) {
  let last: { args: Args; result: Result } | undefined;
  return (...args: Args): Result => {
    if (!last?.args.every((arg, index) => arg === args[index]))
      last = { args, result: work(...args) };
    return last.result;
  };
}
