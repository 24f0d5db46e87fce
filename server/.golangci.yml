# Also used by dev/server, which passes this file with --config.
version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - misspell
    - modernize
    - nolintlint
    - rowserrcheck
    - sloglint
    - sqlclosecheck
    - testifylint
    - unconvert
    - usestdlibvars
  settings:
    nolintlint:
      require-explanation: true
      require-specific: true
    depguard:
      # Imports point down this list:
      #   application, httpapi and worker, use cases, catalog, stock, records, foundation.
      rules:
        development-code:
          files: ['!**/dev/server/**']
          deny:
            - { pkg: parwell.app/server/dev, desc: the server must build without dev/ }
        test-code:
          files: ['!$test', '!**/internal/testfixture/**']
          deny:
            - { pkg: parwell.app/server/internal/testfixture, desc: only tests import the fixture }
        fake-services:
          files: ['!$test', '!**/internal/testfixture/**', '!**/dev/server/**']
          deny:
            - { pkg: parwell.app/server/internal/mail/mailtest, desc: only tests and dev/ import it }
            - { pkg: parwell.app/server/internal/accounting/accountingtest, desc: only tests and dev/ import it }
        transport-types:
          files: ['!**/internal/httpapi/**']
          deny:
            - { pkg: github.com/gin-gonic, desc: Gin stays in httpapi }
            - { pkg: github.com/gin-contrib, desc: Gin stays in httpapi }
            - { pkg: parwell.app/server/internal/httpapi/generated, desc: generated types stay in httpapi }
        transport:
          files: ['**/internal/httpapi/**', '**/internal/worker/**', '!$test']
          deny:
            - { pkg: parwell.app/server/application, desc: application wires the transports }
        below-transport:
          files:
            - '**/internal/**'
            - '!**/internal/{httpapi,worker,testfixture}/**'
            - '!$test'
          deny:
            - { pkg: parwell.app/server/application, desc: application wires the use cases }
            - { pkg: parwell.app/server/internal/httpapi, desc: a transport calls the use cases }
            - { pkg: parwell.app/server/internal/worker, desc: a transport calls the use cases }
        # Each rule below lists every package of this module that its layer may import.
        # In lax mode the longer prefix wins, so other modules stay allowed.
        catalog:
          list-mode: lax
          files: ['**/internal/catalog/**', '!$test']
          deny: &module
            - { pkg: parwell.app/server, desc: a lower layer must not import a higher one }
          allow:
            - parwell.app/server/internal/stock
            - parwell.app/server/internal/activity
            - parwell.app/server/internal/alert
            - parwell.app/server/internal/journal
            - parwell.app/server/internal/apperror
            - parwell.app/server/internal/authorization
            - parwell.app/server/internal/calendar
            - parwell.app/server/internal/database
            - parwell.app/server/internal/encryption
            - parwell.app/server/internal/model
            - parwell.app/server/internal/money
            - parwell.app/server/internal/searchtext
        stock:
          list-mode: lax
          files: ['**/internal/stock/**', '!$test']
          deny: *module
          allow:
            - parwell.app/server/internal/activity
            - parwell.app/server/internal/alert
            - parwell.app/server/internal/journal
            - parwell.app/server/internal/apperror
            - parwell.app/server/internal/authorization
            - parwell.app/server/internal/calendar
            - parwell.app/server/internal/database
            - parwell.app/server/internal/encryption
            - parwell.app/server/internal/model
            - parwell.app/server/internal/money
            - parwell.app/server/internal/searchtext
        records:
          list-mode: lax
          files: ['**/internal/{activity,alert,journal}/**', '!$test']
          deny: *module
          allow:
            - parwell.app/server/internal/activity
            - parwell.app/server/internal/apperror
            - parwell.app/server/internal/authorization
            - parwell.app/server/internal/calendar
            - parwell.app/server/internal/database
            - parwell.app/server/internal/encryption
            - parwell.app/server/internal/model
            - parwell.app/server/internal/money
            - parwell.app/server/internal/searchtext
        foundation:
          list-mode: lax
          files:
            - '**/internal/{apperror,authorization,calendar,database,encryption,model,money,searchtext}/**'
            - '**/internal/{idempotency,mail,onetimecode,ratelimit,spreadsheet}/**'
            - '!**/mailtest/**'
            - '!$test'
          deny: *module
          allow:
            - parwell.app/server/internal/apperror
            - parwell.app/server/internal/authorization
            - parwell.app/server/internal/calendar
            - parwell.app/server/internal/database
            - parwell.app/server/internal/encryption
            - parwell.app/server/internal/model
            - parwell.app/server/internal/money
            - parwell.app/server/internal/searchtext
  exclusions:
    presets: [std-error-handling]

formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [parwell.app/server]

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
