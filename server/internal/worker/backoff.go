package worker

import "time"

// Backoff is a delay that starts at Initial and doubles with each retry, up to Max.
type Backoff struct {
	Initial time.Duration
	Max     time.Duration
}

// GetDelay returns the delay after a failed attempt that followed retryCount retries.
func (b Backoff) GetDelay(retryCount int) time.Duration {
	delay := b.Initial
	for ; retryCount > 0 && delay < b.Max; retryCount-- {
		delay *= 2
	}
	return min(delay, b.Max)
}
