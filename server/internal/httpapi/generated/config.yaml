package: generated
output: server.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
compatibility:
  # Embeds the base of an allOf, so that a list row and its full document share one converter.
  schema-merging-behavior: v1
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
