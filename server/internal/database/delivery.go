package database

import "github.com/google/uuid"

const deliveryBufferSize = 1024

// Delivery identifies a row of work that leaves the process, such as a mail.
type Delivery struct {
	// Kind names the outbox that holds the row.
	Kind string
	ID   uuid.UUID
}

// ScheduleDelivery passes a row written in this transaction to the worker once the transaction commits.
func (tx *Transaction) ScheduleDelivery(kind string, id uuid.UUID) {
	tx.deliveries = append(tx.deliveries, Delivery{Kind: kind, ID: id})
}

// CommittedDeliveries returns the channel on which the worker receives scheduled deliveries.
func (d *Database) CommittedDeliveries() <-chan Delivery {
	return d.committedDeliveries
}

// publishDeliveries never blocks a request. The worker's periodic scan finds the rows that a full buffer drops.
func (d *Database) publishDeliveries(deliveries []Delivery) {
	for _, delivery := range deliveries {
		select {
		case d.committedDeliveries <- delivery:
		default:
			return
		}
	}
}
