// Package smoke tests the production binary as an operator installs it: built from a clone of the
// last commit, and run outside any checkout. Its tests need the build tag "smoke".
package smoke
