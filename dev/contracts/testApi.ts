interface Matchers<Result> {
  toBe(expected: unknown): Result;
  toEqual(expected: unknown): Result;
  toMatchObject(expected: object): Result;
  toBeInstanceOf(expected: unknown): Result;
  toBeGreaterThan(expected: number): Result;
}

/** The part of a test runner that the contract suites use. Vitest and Jest both provide it. */
export interface TestApi {
  test: (name: string, runTest: () => Promise<void>) => void;
  expect: (actual: unknown) => Matchers<void> & { rejects: Matchers<Promise<void>> };
}

export interface ContractSubject {
  /** Called after the test, whatever its result. */
  dispose?: () => Promise<void>;
}

export type SubjectTest<Subject> = (
  name: string,
  runTest: (subject: Subject) => Promise<void>,
) => void;

/** Returns a `test` function that gives each test a subject of its own. */
export function bindSubject<Subject extends ContractSubject>(
  { test }: TestApi,
  createSubject: () => Subject | Promise<Subject>,
): SubjectTest<Subject> {
  return (name, runTest) =>
    test(name, async () => {
      const subject = await createSubject();
      try {
        await runTest(subject);
      } finally {
        await subject.dispose?.();
      }
    });
}
