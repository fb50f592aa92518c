// Package reliability tests the production binary under faults and at its limits, on a cluster
// that each test starts for itself.
package reliability
