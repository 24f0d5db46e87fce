package catalog

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"parwell.app/server/internal/activity"
	"parwell.app/server/internal/apperror"
	"parwell.app/server/internal/authorization"
	"parwell.app/server/internal/database"
	"parwell.app/server/internal/model"
)

const defaultCategoryIcon = "general"

// Errors of categories.
var (
	ErrCategoryNameTaken = apperror.New(apperror.KindConflict, "category_name_taken", "A category with this name already exists. It may be archived.").WithField("name")
	ErrCategoryInUse     = apperror.New(apperror.KindConflict, "category_in_use", "Move this category's products to another category first.")
)

// CategoryDetail is a category with the number of its active products.
type CategoryDetail struct {
	model.Category
	ProductCount int
}

// CategoryInput is the editable part of a category. An empty Icon selects the default.
type CategoryInput struct {
	Name string
	Icon string
}

var categoryKeyset = database.NewNameKeyset("name", "id",
	func(category CategoryDetail) database.NameCursor {
		return database.NameCursor{Name: category.Name, ID: category.ID}
	})

// ListCategories returns the organization's categories by name.
func ListCategories(ctx context.Context, db *database.Database, actor authorization.Actor, includeArchived bool, page database.PageRequest) (database.Page[CategoryDetail], error) {
	query := selectCategories(db.Query(ctx), actor)
	if !includeArchived {
		query = query.Where("NOT archived")
	}
	return database.FindPage(query, categoryKeyset, page)
}

// CreateCategory adds a category.
func CreateCategory(ctx context.Context, db *database.Database, actor authorization.Actor, input CategoryInput) (*CategoryDetail, error) {
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (*CategoryDetail, error) {
		if err := LockCatalog(tx, actor); err != nil {
			return nil, err
		}
		category := NewCategory(actor, input)
		if err := InsertCategories(tx, actor, []model.Category{category}, false); err != nil {
			return nil, err
		}
		return &CategoryDetail{Category: category}, nil
	})
}

// NewCategory returns an unsaved category.
func NewCategory(actor authorization.Actor, input CategoryInput) model.Category {
	return model.Category{
		ID: model.NewID(), OrgID: actor.OrgID,
		Name: strings.TrimSpace(input.Name), Icon: cmp.Or(input.Icon, defaultCategoryIcon),
	}
}

// InsertCategories stores new categories with their activity entries. The caller holds LockCatalog.
func InsertCategories(tx *database.Transaction, actor authorization.Actor, categories []model.Category, isDetail bool) error {
	if err := database.InsertAll(tx.DB, categories); err != nil {
		return translateCategoryError(err)
	}
	entries := make([]model.ActivityEntry, len(categories))
	for index, category := range categories {
		entries[index] = newCategoryEntry(category, activity.ActionCreated)
		entries[index].After, entries[index].IsDetail = describeCategory(category), isDetail
	}
	return activity.AppendEntry(tx, actor, entries...)
}

// UpdateCategory replaces a category's name, and its icon when one is given.
func UpdateCategory(ctx context.Context, db *database.Database, actor authorization.Actor, categoryID uuid.UUID, input CategoryInput) (*CategoryDetail, error) {
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (*CategoryDetail, error) {
		category, err := lockCategory(tx, actor, categoryID)
		if err != nil {
			return nil, err
		}
		before := describeCategory(category.Category)
		category.Name, category.Icon = strings.TrimSpace(input.Name), cmp.Or(input.Icon, category.Icon)
		if err := tx.Select("name", "icon").Updates(&category.Category).Error; err != nil {
			return nil, translateCategoryError(fmt.Errorf("update category %s: %w", categoryID, err))
		}
		entry := newCategoryEntry(category.Category, activity.ActionUpdated)
		entry.Before, entry.After = before, describeCategory(category.Category)
		return category, activity.AppendUpdate(tx, actor, entry)
	})
}

// SetCategoryArchived archives a category that has no active products, or restores one.
func SetCategoryArchived(ctx context.Context, db *database.Database, actor authorization.Actor, categoryID uuid.UUID, archived bool) (*CategoryDetail, error) {
	return database.RunInTransaction(ctx, db, func(tx *database.Transaction) (*CategoryDetail, error) {
		category, err := lockCategory(tx, actor, categoryID)
		if err != nil {
			return nil, err
		}
		if archived && category.ProductCount > 0 {
			return nil, ErrCategoryInUse
		}
		return category, saveCategoryArchived(tx, actor, &category.Category, archived)
	})
}

// saveCategoryArchived stores and logs a change of the archived flag. The caller holds LockCatalog.
func saveCategoryArchived(tx *database.Transaction, actor authorization.Actor, category *model.Category, archived bool) error {
	if category.Archived == archived {
		return nil
	}
	if err := tx.Model(category).Update("archived", archived).Error; err != nil {
		return fmt.Errorf("set archived of category %s to %t: %w", category.ID, archived, err)
	}
	return activity.AppendEntry(tx, actor, newCategoryEntry(*category, activity.GetArchiveAction(archived)))
}

func lockCategory(tx *database.Transaction, actor authorization.Actor, categoryID uuid.UUID) (*CategoryDetail, error) {
	if err := LockCatalog(tx, actor); err != nil {
		return nil, err
	}
	return database.FindOne[CategoryDetail](selectCategories(tx.DB, actor).Where("id = ?", categoryID))
}

func selectCategories(query *gorm.DB, actor authorization.Actor) *gorm.DB {
	return query.Table("categories").
		Select(`categories.*, (SELECT count(*) FROM products
			WHERE (products.org_id, products.category_id) = (categories.org_id, categories.id) AND NOT products.archived) AS product_count`).
		Where("org_id = ?", actor.OrgID)
}

func translateCategoryError(err error) error {
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return ErrCategoryNameTaken
	}
	return err
}

func newCategoryEntry(category model.Category, action string) model.ActivityEntry {
	return model.ActivityEntry{EntityType: model.EntityCategory, EntityID: category.ID.String(), EntityName: category.Name, Action: action}
}

func describeCategory(category model.Category) model.Fields {
	return model.Fields{"name": category.Name, "icon": category.Icon}
}
