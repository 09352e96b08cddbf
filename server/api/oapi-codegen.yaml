package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
compatibility:
  always-prefix-enum-values: true
