package: api
output: api/api.gen.go
generate:
  models: true
  std-http-server: true
  strict-server: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  skip-prune: true
compatibility:
  always-prefix-enum-values: true
