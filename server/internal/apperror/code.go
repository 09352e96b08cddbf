package apperror

// Code is a value of the ErrorCode schema.
type Code string

// The codes of the API.
const (
	InvalidCode              Code = "invalid_code"
	Unauthorized             Code = "unauthorized"
	InvalidCredentials       Code = "invalid_credentials"
	InvalidRefreshToken      Code = "invalid_refresh_token"
	SubscriptionExpired      Code = "subscription_expired"
	MembershipRevoked        Code = "membership_revoked"
	RoleForbidden            Code = "role_forbidden"
	InviteEmailMismatch      Code = "invite_email_mismatch"
	NotFound                 Code = "not_found"
	EmailTaken               Code = "email_taken"
	ClubIDTaken              Code = "club_id_taken"
	MembershipExists         Code = "membership_exists"
	SoleAdmin                Code = "sole_admin"
	DocumentIdentityMismatch Code = "document_identity_mismatch"
	IdempotencyKeyReused     Code = "idempotency_key_reused"
	DocumentLimitReached     Code = "document_limit_reached"
	StaffLimitReached        Code = "staff_limit_reached"
	ClubLimitReached         Code = "club_limit_reached"
	ReceiptInUse             Code = "receipt_in_use"
	PurchaseUnavailable      Code = "purchase_unavailable"
	InviteExpired            Code = "invite_expired"
	PayloadTooLarge          Code = "payload_too_large"
	ValidationFailed         Code = "validation_failed"
	WrongPassword            Code = "wrong_password"
	InvalidReceipt           Code = "invalid_receipt"
	InvalidImage             Code = "invalid_image"
	RateLimited              Code = "rate_limited"
	InternalError            Code = "internal_error"
	ServiceUnavailable       Code = "service_unavailable"
)
