package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  skip-prune: true
compatibility:
  always-prefix-enum-values: true
