pre-commit:
  jobs:
    - name: format
      glob: "*.{js,json,md,mts,ts,tsx,yml}"
      run: npx oxfmt --check --no-error-on-unmatched-pattern {staged_files}
    - name: lint
      glob: "*.{js,mts,ts,tsx}"
      run: npx oxlint {staged_files}
pre-push:
  jobs:
    - name: typecheck
      run: npm run typecheck
