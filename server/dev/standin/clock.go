// Package standin holds the loopback stand-ins of the dev server and the tests.
// The SMTP, S3 and Redis ones speak the real protocols, so the real clients run against them.
package standin

import (
	"sync/atomic"
	"time"
)

// Clock is a settable clock that keeps running. Its zero value tells the real time.
type Clock struct {
	offset atomic.Int64
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load()))
}

// Set moves the clock to now.
func (c *Clock) Set(now time.Time) {
	c.offset.Store(int64(time.Until(now)))
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}

// Reset returns to the real time.
func (c *Clock) Reset() {
	c.offset.Store(0)
}
