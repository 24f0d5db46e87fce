package testfixture

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/database"
)

// RequireRefusal requires that err matches expected, and returns it with its message and details.
func RequireRefusal(t testing.TB, err error, expected *apperror.Error) *apperror.Error {
	t.Helper()
	require.ErrorIs(t, err, expected)
	var refusal *apperror.Error
	require.ErrorAs(t, err, &refusal)
	return refusal
}

// RequireRefusedField requires that err matches expected and names the input at path.
func RequireRefusedField(t testing.TB, err error, expected *apperror.Error, path string) {
	t.Helper()
	require.Contains(t, RequireRefusal(t, err, expected).Details["fields"], path)
}

// CollectPages follows a list's cursors, with pageSize items a page, and returns every item.
func CollectPages[T any](t testing.TB, pageSize int, listPage func(database.PageRequest) (database.Page[T], error)) []T {
	t.Helper()
	var items []T
	for request := (database.PageRequest{Limit: pageSize}); ; {
		page, err := listPage(request)
		require.NoError(t, err)
		require.LessOrEqual(t, len(page.Items), pageSize)
		items = append(items, page.Items...)
		if page.NextCursor == "" {
			return items
		}
		require.NotEqual(t, request.Cursor, page.NextCursor, "the cursor did not advance")
		request.Cursor = page.NextCursor
	}
}

// CallConcurrently calls run from goroutineCount goroutines and returns their results by index.
func CallConcurrently[T any](goroutineCount int, run func(index int) T) []T {
	results := make([]T, goroutineCount)
	var group sync.WaitGroup
	for index := range results {
		group.Go(func() { results[index] = run(index) })
	}
	group.Wait()
	return results
}
