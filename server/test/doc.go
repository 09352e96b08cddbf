// Package test exercises the server over HTTP, against real PostgreSQL, with one database per test.
package test
