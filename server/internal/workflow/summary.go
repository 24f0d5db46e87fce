package workflow

import (
	"slices"

	"github.com/samber/lo"

	"parwell.app/server/internal/model"
)

// StatusCount is the number of documents in one status.
type StatusCount struct {
	Status model.DocumentStatus
	Count  int
}

// Task counts the documents that wait for one action by a member, and names the statuses that they are in.
type Task struct {
	Action   Action
	Statuses []model.DocumentStatus
	Count    int
}

// Group counts documents that have the same status and the same next action for a member.
type Group struct {
	StatusCount
	NextAction Action
}

// Summary counts open documents by status and by the action that they wait for.
type Summary struct {
	OpenCount    int
	TaskCount    int
	StatusCounts []StatusCount
	Tasks        []Task
}

// SummarizeGroups adds groups up, in the order of statuses.
func SummarizeGroups(groups []Group, statuses []model.DocumentStatus) Summary {
	var summary Summary
	for _, status := range statuses {
		statusGroups := lo.Filter(groups, func(group Group, _ int) bool { return group.Status == status })
		if len(statusGroups) == 0 {
			continue
		}
		count := lo.SumBy(statusGroups, func(group Group) int { return group.Count })
		summary.OpenCount += count
		summary.StatusCounts = append(summary.StatusCounts, StatusCount{Status: status, Count: count})
		for _, group := range statusGroups {
			if group.NextAction != "" {
				summary.addTask(group)
			}
		}
	}
	return summary
}

func (s *Summary) addTask(group Group) {
	index := slices.IndexFunc(s.Tasks, func(task Task) bool { return task.Action == group.NextAction })
	if index < 0 {
		index = len(s.Tasks)
		s.Tasks = append(s.Tasks, Task{Action: group.NextAction})
	}
	task := &s.Tasks[index]
	task.Statuses = lo.Uniq(append(task.Statuses, group.Status))
	task.Count += group.Count
	s.TaskCount += group.Count
}
