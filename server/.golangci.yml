version: "2"

run:
  build-tags: [smoke]

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - durationcheck
    - errorlint
    - gocritic
    - nolintlint
    - unconvert
    - usestdlibvars
    - wastedassign
  exclusions:
    generated: strict
    presets: [std-error-handling]
  settings:
    nolintlint:
      require-explanation: true
      require-specific: true
    # One rule per layer, from the top. Each denies the layers above it. Tests may import any layer.
    depguard:
      rules:
        production:
          files: ["**/server/cmd/**", "**/server/internal/**", "!$test", "!**/internal/test*/**"]
          deny:
            - { pkg: zapas/dev, desc: production code imports no stand-in }
            - { pkg: zapas/internal/test, desc: production code imports no test helper }
            - { pkg: github.com/alicebob/miniredis, desc: production code imports no stand-in }
            - { pkg: github.com/johannesboyne/gofakes3, desc: production code imports no stand-in }
        asynq:
          files: ["$all", "!**/internal/jobs/**"]
          deny:
            - { pkg: github.com/hibiken/asynq, desc: only internal/jobs knows the queue library }
        below-application:
          files: ["**/server/internal/**", "!$test"]
          deny:
            - { pkg: zapas/internal/application, desc: only entry points import it }
        below-transport:
          files: ["**/server/internal/**", "!$test", "!**/internal/{application,httpapi}/**"]
          deny:
            - { pkg: zapas/internal/httpapi, desc: it is a higher layer }
            - {
                pkg: zapas/internal/jobs,
                desc: a domain writes a pending row and httpapi enqueues it,
              }
        below-assistant:
          files:
            [
              "**/server/internal/**",
              "!$test",
              "!**/internal/{application,httpapi,jobs,assistant}/**",
            ]
          deny:
            - { pkg: zapas/internal/assistant, desc: it is a higher layer }
        below-finding:
          files:
            [
              "**/server/internal/**",
              "!$test",
              "!**/internal/{application,httpapi,jobs,assistant,finding}/**",
            ]
          deny:
            - { pkg: zapas/internal/finding, desc: it is a higher layer }
        below-report:
          files:
            [
              "**/server/internal/**",
              "!$test",
              "!**/internal/{application,httpapi,jobs,assistant,finding,report}/**",
            ]
          deny:
            - { pkg: zapas/internal/report, desc: it is a higher layer }
        below-posting:
          files:
            - "**/internal/{stocktake,recipe,sales,edi,fiscal,photobill}/**"
            - "**/internal/{document,ledger,catalog,account,auth,connector,recognition,storage}/**"
            - "!$test"
          deny:
            - { pkg: zapas/internal/posting, desc: it is a higher layer }
            - { pkg: zapas/internal/inventorysync, desc: it is a higher layer }
        below-features:
          files:
            [
              "**/internal/{document,ledger,catalog,account,auth,connector,recognition,storage}/**",
              "!$test",
            ]
          deny:
            - { pkg: zapas/internal/stocktake$, desc: it is a higher layer }
            - { pkg: zapas/internal/recipe$, desc: it is a higher layer }
            - { pkg: zapas/internal/sales$, desc: it is a higher layer }
            - { pkg: zapas/internal/edi$, desc: it is a higher layer }
            - { pkg: zapas/internal/fiscal$, desc: it is a higher layer }
            - { pkg: zapas/internal/photobill$, desc: it is a higher layer }
        below-document:
          files:
            ["**/internal/{ledger,catalog,account,auth,connector,recognition,storage}/**", "!$test"]
          deny:
            - { pkg: zapas/internal/document, desc: it is a higher layer }
        below-ledger:
          files: ["**/internal/{catalog,account,auth,connector,recognition,storage}/**", "!$test"]
          deny:
            - { pkg: zapas/internal/ledger, desc: it is a higher layer }
        outside-systems:
          files: ["**/internal/{connector,recognition,storage}/**", "!$test"]
          deny:
            - { pkg: zapas/internal/catalog, desc: it is a domain package }
            - { pkg: zapas/internal/account, desc: it is a domain package }
            - { pkg: zapas/internal/auth, desc: it is a domain package }

formatters:
  enable: [gofmt]

issues:
  max-issues-per-linter: 0
  max-same-issues: 0
