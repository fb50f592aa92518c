package api

import _ "embed"

// Contract is the OpenAPI file that this package is generated from.
//
//go:embed openapi.yaml
var Contract []byte
