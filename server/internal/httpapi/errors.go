package httpapi

import (
	"context"
	"errors"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"chalkline.app/server/api"
	"chalkline.app/server/internal/apperror"
)

// statusClientClosedRequest is nginx's status for a request that the client abandoned.
const statusClientClosedRequest = 499

var statusByCode = map[apperror.Code]int{
	apperror.InvalidCode:              http.StatusBadRequest,
	apperror.Unauthorized:             http.StatusUnauthorized,
	apperror.InvalidCredentials:       http.StatusUnauthorized,
	apperror.InvalidRefreshToken:      http.StatusUnauthorized,
	apperror.SubscriptionExpired:      http.StatusPaymentRequired,
	apperror.MembershipRevoked:        http.StatusForbidden,
	apperror.RoleForbidden:            http.StatusForbidden,
	apperror.InviteEmailMismatch:      http.StatusForbidden,
	apperror.NotFound:                 http.StatusNotFound,
	apperror.EmailTaken:               http.StatusConflict,
	apperror.ClubIDTaken:              http.StatusConflict,
	apperror.MembershipExists:         http.StatusConflict,
	apperror.SoleAdmin:                http.StatusConflict,
	apperror.DocumentIdentityMismatch: http.StatusConflict,
	apperror.IdempotencyKeyReused:     http.StatusConflict,
	apperror.DocumentLimitReached:     http.StatusConflict,
	apperror.StaffLimitReached:        http.StatusConflict,
	apperror.ClubLimitReached:         http.StatusConflict,
	apperror.ReceiptInUse:             http.StatusConflict,
	apperror.PurchaseUnavailable:      http.StatusConflict,
	apperror.InviteExpired:            http.StatusGone,
	apperror.PayloadTooLarge:          http.StatusRequestEntityTooLarge,
	apperror.ValidationFailed:         http.StatusUnprocessableEntity,
	apperror.WrongPassword:            http.StatusUnprocessableEntity,
	apperror.InvalidReceipt:           http.StatusUnprocessableEntity,
	apperror.InvalidImage:             http.StatusUnprocessableEntity,
	apperror.RateLimited:              http.StatusTooManyRequests,
	apperror.InternalError:            http.StatusInternalServerError,
	apperror.ServiceUnavailable:       http.StatusServiceUnavailable,
}

// hasFailed reports whether err is non-nil, and then writes it as the response.
func hasFailed(c *gin.Context, err error) bool {
	if err != nil {
		abortWithError(c, err)
	}
	return err != nil
}

// abortWithError maps an error to its response. An unexpected error goes to
// the request log and is never shown to the client.
func abortWithError(c *gin.Context, err error) {
	appError, isExpected := errors.AsType[*apperror.Error](err)
	if !isExpected {
		if errors.Is(c.Request.Context().Err(), context.Canceled) {
			c.AbortWithStatus(statusClientClosedRequest)
			return
		}
		_ = c.Error(err)
		appError = apperror.New(apperror.InternalError, "internal server error")
	}
	if appError.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(appError.RetryAfter.Seconds()))))
	}
	c.AbortWithStatusJSON(statusByCode[appError.Code], toAPIError(appError))
}

func toAPIError(appError *apperror.Error) api.APIError {
	body := api.APIError{Code: api.ErrorCode(appError.Code), Message: appError.Message}
	if len(appError.Fields) > 0 {
		body.Fields = &appError.Fields
	}
	if len(appError.Clubs) > 0 {
		body.Clubs = new(mapSlice(appError.Clubs, func(reference apperror.ClubReference) api.ClubReference {
			return api.ClubReference{ID: reference.ID, Name: reference.Name}
		}))
	}
	return body
}
