export interface BundleSummary {
  byteCount: number;
  /** Relative to the repository root, with forward slashes. */
  sourcePaths: string[];
}

const MAX_BUNDLE_BYTES = 6_000_000;
const DEVELOPMENT_PATH_PATTERN = /^(dev|tests|benchmarks)\/|\.test\.tsx?$/;

export function findBundleViolations({
  byteCount,
  sourcePaths,
}: BundleSummary): string[] {
  const violations = sourcePaths
    .filter(path => DEVELOPMENT_PATH_PATTERN.test(path))
    .map(path => `contains ${path}`);
  if (!sourcePaths.includes('src/App.tsx')) {
    violations.push('does not contain src/App.tsx');
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    violations.push(`has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  }
  return violations;
}
