version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - exhaustive
    - gocognit
    - gocritic
    - gosec
    - misspell
    - modernize
    - nilerr
    - noctx
    - nolintlint
    - revive
    - rowserrcheck
    - sqlclosecheck
    - testifylint
    - unconvert
    - unparam
    - usetesting
  settings:
    depguard:
      rules:
        release:
          files: ['**/internal/**', '**/cmd/**', '!$test']
          deny:
            - pkg: chalkline.app/server/dev
              desc: the release must work without dev/
        domain:
          files: ['**/internal/**', '!**/internal/httpapi/**', '!$test']
          deny:
            - pkg: github.com/gin-gonic/gin
              desc: only httpapi maps HTTP
            - pkg: chalkline.app/server/api
              desc: the generated code imports Gin
        jobs:
          files: ['!**/internal/jobs/**']
          deny:
            - pkg: github.com/hibiken/asynq
              desc: add jobs through package outbox
    exhaustive:
      default-signifies-exhaustive: true
    gocognit:
      min-complexity: 25
    testifylint:
      disable: [require-error]
  exclusions:
    presets: [std-error-handling]
    rules:
      # Development tools run on the developer's own input, with seeded randomness.
      - path: ^(dev|test)/
        linters: [gosec]
      # These constants name errors about credentials; they hold none.
      - path: ^internal/apperror/code\.go
        text: G101

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [chalkline.app/server]
