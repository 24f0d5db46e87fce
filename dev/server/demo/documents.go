package demo

import (
	"context"
	"time"

	"parwell.app/server/internal/model"
)

// priceIncreaseAge is after the last weekly order, so that the open orders show the increase.
const priceIncreaseAge = 2

// scriptedOrders and scriptedTransfers are keyed by the number of workdays before the recent activity.
// With the recent ones they leave a document in every status, whatever the random history did.
var scriptedOrders = map[int]orderPlan{
	16: {locationName: downtown, status: model.OrderCancelled, lines: []plannedLine{{"OFC-PPR", 10, 0}, {"OFC-CRD", 2, 0}}},
	12: {
		locationName: northgate, status: model.OrderReconciled, leadDays: 3, remark: "Short shipped. Credit note requested.",
		lines: []plannedLine{{"RES-CMP-A2", 6, 0}, {"RES-FLW-A2", 4, 1}, {"BUR-CRB-330", 4, 0}},
	},
	8: {
		locationName: northgate, status: model.OrderSent, leadDays: 4,
		lines: []plannedLine{{"HYG-SLT", 2, 0}, {"HYG-VAR-MNT", 3, 0}, {"HYG-ANG-SFT", 4, 0}},
	},
	6: {
		locationName: storeroom, status: model.OrderPartiallyReceived, leadDays: 4,
		lines: []plannedLine{{"GLV-NIT-M", 40, 0}, {"GLV-NIT-S", 20, 0}, {"MSK-L3-BLU", 30, 10}, {"STR-PCH-M", 12, 0}, {"CLN-WIP", 24, 0}, {"PPE-GWN-M", 10, 3}},
	},
	5: {
		locationName: downtown, status: model.OrderRejected, remark: "The storeroom has both shades. Please request a transfer.",
		lines: []plannedLine{{"RES-CMP-A1", 6, 0}, {"RES-CMP-B1", 4, 0}},
	},
	4: {
		locationName: downtown, status: model.OrderReceived, leadDays: 3,
		lines: []plannedLine{{"ANE-LID-2", 6, 0}, {"ANE-ART-100", 4, 0}, {"ANE-NDL-27L", 5, -1}, {"LIQ-CHX", 6, 0}},
	},
	2: {
		locationName: downtown, status: model.OrderSent, leadDays: 4, note: "Deliver to the side door on Gilman Street.",
		lines: []plannedLine{{"DSP-SEJ", 20, 0}, {"DSP-GZE-22", 25, 0}, {"DSP-BIB-BLU", 4, 0}, {"STR-PCH-L", 6, 0}},
	},
	1: {
		locationName: storeroom, status: model.OrderApproved,
		lines: []plannedLine{{"RES-BND", 3, 0}, {"END-ROT-25", 6, 0}, {"IMP-PVS-LT", 4, 0}},
	},
}

var scriptedTransfers = map[int]transferPlan{
	14: {sourceName: storeroom, destinationName: riverside, status: model.TransferCancelled, lines: []plannedLine{{"DSP-CUP", 2, 0}}},
	7: {
		sourceName: northgate, destinationName: downtown, status: model.TransferRejected,
		lines: []plannedLine{{"RES-GIC-A2", 1, 0}}, remark: "Northgate needs it for this week's patients.",
	},
	3: {
		sourceName: storeroom, destinationName: downtown, status: model.TransferCompleted, remark: "One bottle leaked in the van",
		lines: []plannedLine{{"LIQ-SAL", 5, 1}, {"CLN-SAN", 4, 0}},
	},
	1: {
		sourceName: downtown, destinationName: northgate, status: model.TransferApproved,
		lines: []plannedLine{{"SUR-SUT-40", 1, 0}, {"SUR-BLD-15", 1, 0}}, note: "For the extractions later this week",
	},
}

// recentOrders and recentTransfers are keyed by age, which differs from that of every other recent step.
var recentOrders = map[time.Duration]orderPlan{
	195 * time.Minute: {
		locationName: storeroom, status: model.OrderSubmitted,
		lines: []plannedLine{{"STR-IND-BIO", 6, 0}, {"STR-ENZ", 4, 0}, {"PPE-SHD", 4, 0}},
	},
	150 * time.Minute: {locationName: riverside, status: model.OrderSubmitted, lines: []plannedLine{{"ANE-BUP-05", 3, 0}, {"ANE-MEP-3", 2, 0}}},
	112 * time.Minute: {
		locationName: storeroom, status: model.OrderDraft,
		lines: []plannedLine{{"GLV-NIT-L", 20, 0}, {"GLV-CHL-M", 6, 0}, {"DSP-HVE", 20, 0}},
	},
	62 * time.Minute: {
		locationName: northgate, status: model.OrderSubmitted, note: "Please ship together.",
		lines: []plannedLine{{"GLV-NIT-M", 30, 0}, {"GLV-NIT-S", 10, 0}, {"MSK-L3-LAV", 10, 0}, {"DSP-AWS", 6, 0}, {"CLN-SHP-1Q", 4, 0}},
	},
}

var recentTransfers = map[time.Duration]transferPlan{
	235 * time.Minute: {
		sourceName: storeroom, destinationName: downtown, status: model.TransferInTransit,
		lines: []plannedLine{{"MSK-L3-BLU", 10, 0}, {"CLN-WIP", 12, 0}, {"STR-PCH-M", 6, 0}},
	},
	85 * time.Minute: {sourceName: storeroom, destinationName: riverside, status: model.TransferRequested, lines: []plannedLine{{"IMP-ALG", 4, 0}, {"IMP-TIP", 2, 0}}},
	18 * time.Minute: {
		sourceName: storeroom, destinationName: downtown, status: model.TransferRequested,
		lines: []plannedLine{{"GLV-NIT-M", 20, 0}, {"ANE-TOP-MNT", 3, 0}}, note: "Full schedule tomorrow",
	},
}

func (s *seeder) scheduleScriptedSteps(ctx context.Context) {
	s.scheduleStep(workdayCount-connectionAge, func() error { return s.connectAccounting(ctx) })
	for age, plan := range scriptedOrders {
		s.scheduleStep(workdayCount-age, func() error { return s.runOrderPlan(ctx, plan) })
	}
	for age, plan := range scriptedTransfers {
		s.scheduleStep(workdayCount-age, func() error { return s.runTransferPlan(ctx, plan) })
	}
	s.scheduleStep(workdayCount-priceIncreaseAge, func() error { return s.raisePrices(ctx) })
}
