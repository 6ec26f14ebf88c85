// Generated from server/openapi.yaml by `npm run api:generate`. Do not edit.

export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Mails a code and a magic link, valid for 10 minutes. The answer is the same for every address. */
        post: operations["requestSignIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Errors: 401 `invalid_code`, 403 `account_deleted`. */
        post: operations["verifySignIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Revokes the session and the push token that it registered. */
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["getAccount"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch: operations["updateAccount"];
        trace?: never;
    };
    "/account/delete": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Blocks the account at once and purges its data 24 hours later. */
        post: operations["deleteAccount"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["exportAccount"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/export-link": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["createExportLink"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/{token}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["downloadExport"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/registries": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listRegistries"];
        put?: never;
        /** @description A replay returns the stored registry. Errors: 403 `registry_limit_reached`, 410 `deleted`. */
        post: operations["createRegistry"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/registries/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get: operations["getRegistry"];
        put?: never;
        post?: never;
        delete: operations["deleteRegistry"];
        options?: never;
        head?: never;
        /** @description Errors: 403 `registry_limit_reached` on unarchiving, 410 `deleted`. */
        patch: operations["updateRegistry"];
        trace?: never;
    };
    "/registries/{id}/regenerate-link": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["regenerateLink"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/registries/{id}/items": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Appends an item. A replay returns the stored item. Errors: 409 `item_limit_reached`, 410 `deleted`. */
        post: operations["createItem"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/registries/{id}/item-order": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        /** @description Unknown ids are ignored. Items that are not listed follow, in their previous order. */
        put: operations["reorderItems"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/registries/{id}/photos/{photoId}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                photoId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        /**
         * @description Stores a JPEG, PNG or WebP photo under a client-generated id, for an item's `photoId` or the registry's
         *     `birthPhotoId`. A replay is harmless. Errors: 400 `invalid_image`, 413 `payload_too_large`.
         */
        put: operations["uploadPhoto"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/registries/{id}/invitation": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        /** @description Replaces a pending invitation. Errors: 400 `self_invitation`, 409 `co_owner_exists`. */
        put: operations["inviteCoOwner"];
        post?: never;
        delete: operations["revokeInvitation"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/registries/{id}/co-owner": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** @description The creator removes the co-owner, or the co-owner leaves. */
        delete: operations["removeCoOwner"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invitations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listInvitations"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invitations/{id}/accept": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["acceptInvitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invitations/{id}/decline": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        post: operations["declineInvitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/items/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deleteItem"];
        options?: never;
        head?: never;
        /** @description Errors: 409 `group_gift_locked`, 410 `deleted`. */
        patch: operations["updateItem"];
        trace?: never;
    };
    "/items/{id}/claims": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description The owner records a gift made offline, or an item already owned. A replay is harmless.
         *     Errors: 409 `claims_hidden`, `item_unavailable` or `amount_exceeds_remaining`; 410 `deleted`.
         */
        post: operations["recordGift"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/claims": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * @description A guest claims an item, and receives the guest token cookie. A retry with the same `id` returns the same
         *     claim. Errors: 404 `invalid_link` or `not_found`; 409 `item_unavailable`, `amount_exceeds_remaining` or
         *     `registry_closed`.
         */
        post: operations["createClaim"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/claims/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** @description The guest whose token cookie made the claim cancels it. Error: 403 `cancellation_expired`. */
        delete: operations["cancelClaim"];
        options?: never;
        head?: never;
        /** @description An owner ticks "received" or "thanked". 404 while that owner hides claims; 410 `deleted` if cancelled. */
        patch: operations["updateClaim"];
        trace?: never;
    };
    "/claims/{id}/reset": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description An owner cancels the claim. 404 while that owner hides claims. */
        post: operations["resetClaim"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/claims/{id}/reset-guest": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description An owner cancels every claim of the registry that has this claim's `guestId`. */
        post: operations["resetGuestClaims"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/checklist": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get: operations["listChecklistEntries"];
        put?: never;
        /** @description A replay returns the stored entry. Errors: 409 `checklist_limit_reached`, 410 `deleted`. */
        post: operations["createChecklistEntry"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/checklist/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        delete: operations["deleteChecklistEntry"];
        options?: never;
        head?: never;
        /** @description Error: 410 `deleted`. */
        patch: operations["updateChecklistEntry"];
        trace?: never;
    };
    "/products/fetch": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Reads a shop page within 8 seconds. An unreadable page gives null fields, not an error. */
        post: operations["fetchProduct"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/stats/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        /** @description `id` is a registry id. Error: 403 `premium_required`. */
        get: operations["getStats"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing/receipts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Errors: 400 `invalid_receipt`, 409 `receipt_in_use`. */
        post: operations["submitReceipt"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/push-tokens": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description Binds the device's native push token to the current session. */
        post: operations["registerPushToken"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/public/{slug}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                slug: components["parameters"]["Slug"];
            };
            cookie?: never;
        };
        /** @description The share link. `?preview=1` is not counted as a view. Errors: 404 `invalid_link`, 410 `registry_closed`. */
        get: operations["getPublicRegistry"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/public/{slug}/events": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                slug: components["parameters"]["Slug"];
            };
            cookie?: never;
        };
        /** @description Server-sent `change` events that carry the registry's version, the first on connect, and `heartbeat` events. */
        get: operations["streamRegistryEvents"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/public/{slug}/views": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                slug: components["parameters"]["Slug"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** @description The page's beacon. It counts once per visitor per registry per hour. */
        post: operations["recordView"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        Id: string;
        OptionalId: string | null;
        /** Format: date-time */
        Timestamp: string;
        /**
         * Format: edit-time
         * @description ISO 8601 time of the edit on the server's clock. A field is applied unless it was edited later. Absent means now.
         */
        EditedAt: string;
        /** Format: date */
        CalendarDate: string | null;
        /** @enum {string} */
        Locale: "fr" | "en";
        /** Format: email */
        Email: string;
        /** Format: http-url */
        Url: string | null;
        /** Format: currency */
        Currency: string;
        Amount: number | null;
        PledgeAmount: number;
        Quantity: number;
        Title: string;
        ItemName: string;
        GiverName: string;
        OptionalName: string | null;
        Contact: string | null;
        LongText: string | null;
        ChecklistLabel: string;
        /** @enum {string} */
        RegistryStatus: "active" | "archived";
        /** @enum {string} */
        ItemStatus: "available" | "given";
        /** @enum {string} */
        ItemCategory: "nursery" | "hospital_bag" | "equipment" | "clothing" | "care" | "feeding" | "toys" | "other";
        /** @enum {string} */
        ChecklistCategory: "nursery" | "hospital_bag" | "equipment" | "clothing" | "care" | "feeding";
        Problem: {
            title: string;
            status: number;
            /** @description Stable identifier that clients translate. */
            code: string;
            detail: string;
            /** @description The body field at fault for `invalid_request`. */
            field?: string;
            remainingQuantity?: number;
            remainingAmount?: number;
            retryAfterSeconds?: number;
        };
        SignInRequest: {
            email: components["schemas"]["Email"];
            locale?: components["schemas"]["Locale"];
        };
        SignInProof: {
            email: components["schemas"]["Email"];
            /** @description Characters other than digits are ignored. */
            code: string;
        } | {
            token: string;
        };
        Session: {
            token: string;
            user: components["schemas"]["User"];
        };
        User: {
            id: components["schemas"]["Id"];
            email: string;
            displayName: components["schemas"]["OptionalName"];
            locale: components["schemas"]["Locale"];
            timeZone: string;
            isPremium: boolean;
            /** Format: date-time */
            premiumUntil: string | null;
            notifyItemGiven: boolean;
            notifyDailySummary: boolean;
            /** @description False when the server has no push gateway. */
            isPushAvailable: boolean;
            createdAt: components["schemas"]["Timestamp"];
        };
        AccountUpdate: {
            displayName?: components["schemas"]["OptionalName"];
            locale?: components["schemas"]["Locale"];
            /** Format: time-zone */
            timeZone?: string;
            notifyItemGiven?: boolean;
            notifyDailySummary?: boolean;
            editedAt?: components["schemas"]["EditedAt"];
        };
        Photo: {
            cardUrl: string;
            detailUrl: string;
        } | null;
        Registry: {
            id: components["schemas"]["Id"];
            creatorId: components["schemas"]["Id"];
            ownerIds: components["schemas"]["Id"][];
            owners: {
                id: components["schemas"]["Id"];
                email: string;
                displayName: components["schemas"]["OptionalName"];
            }[];
            invitedEmail: string | null;
            title: components["schemas"]["Title"];
            babyName: components["schemas"]["OptionalName"];
            dueDate: components["schemas"]["CalendarDate"];
            welcome: components["schemas"]["LongText"];
            shareSlug: string;
            shareUrl: string;
            showGiverNames: boolean;
            showBabyName: boolean;
            /** @description The requesting owner's "keep the surprise" setting. */
            hideClaims: boolean;
            status: components["schemas"]["RegistryStatus"];
            deliveryDetails: components["schemas"]["LongText"];
            paymentInstructions: components["schemas"]["LongText"];
            birthDate: components["schemas"]["CalendarDate"];
            birthMessage: components["schemas"]["LongText"];
            birthPhotoId: components["schemas"]["OptionalId"];
            birthPhoto: components["schemas"]["Photo"];
            createdAt: components["schemas"]["Timestamp"];
            updatedAt: components["schemas"]["Timestamp"];
        };
        RegistryWithItems: components["schemas"]["Registry"] & {
            items: components["schemas"]["Item"][];
        };
        RegistryCreate: {
            id?: components["schemas"]["Id"];
            title: components["schemas"]["Title"];
            babyName?: components["schemas"]["OptionalName"];
            dueDate?: components["schemas"]["CalendarDate"];
            welcome?: components["schemas"]["LongText"];
            deliveryDetails?: components["schemas"]["LongText"];
            paymentInstructions?: components["schemas"]["LongText"];
        };
        /** @description A non-null `birthDate` announces the birth. */
        RegistryUpdate: {
            title?: components["schemas"]["Title"];
            babyName?: components["schemas"]["OptionalName"];
            dueDate?: components["schemas"]["CalendarDate"];
            welcome?: components["schemas"]["LongText"];
            showGiverNames?: boolean;
            showBabyName?: boolean;
            hideClaims?: boolean;
            status?: components["schemas"]["RegistryStatus"];
            deliveryDetails?: components["schemas"]["LongText"];
            paymentInstructions?: components["schemas"]["LongText"];
            birthDate?: components["schemas"]["CalendarDate"];
            birthMessage?: components["schemas"]["LongText"];
            birthPhotoId?: components["schemas"]["OptionalId"];
            editedAt?: components["schemas"]["EditedAt"];
        };
        Invitation: {
            id: components["schemas"]["Id"];
            registryTitle: string;
            inviterEmail: string;
            inviterName: components["schemas"]["OptionalName"];
        };
        /** @description `status`, `quantityGiven`, `amountPledged` and `claims` are absent while the owner hides claims. */
        Item: {
            id: components["schemas"]["Id"];
            registryId: components["schemas"]["Id"];
            name: components["schemas"]["ItemName"];
            sourceUrl: components["schemas"]["Url"];
            imageUrl: components["schemas"]["Url"];
            photoId: components["schemas"]["OptionalId"];
            photo: components["schemas"]["Photo"];
            price: components["schemas"]["Amount"];
            currency: components["schemas"]["Currency"];
            suggestedBudget: components["schemas"]["Amount"];
            quantityWanted: components["schemas"]["Quantity"];
            note: components["schemas"]["LongText"];
            category: components["schemas"]["ItemCategory"];
            position: number;
            isMustHave: boolean;
            acceptsSecondHand: boolean;
            isGroupGift: boolean;
            createdAt: components["schemas"]["Timestamp"];
            status?: components["schemas"]["ItemStatus"];
            quantityGiven?: number;
            amountPledged?: number;
            claims?: components["schemas"]["Claim"][];
        };
        /**
         * @description `photoId` names an uploaded photo. Without one, `photo` becomes the server's copy of `imageUrl` once a job
         *     has made it. `currency` defaults to that of the registry's newest item, else EUR.
         */
        ItemCreate: {
            id?: components["schemas"]["Id"];
            name: components["schemas"]["ItemName"];
            sourceUrl?: components["schemas"]["Url"];
            imageUrl?: components["schemas"]["Url"];
            photoId?: components["schemas"]["OptionalId"];
            price?: components["schemas"]["Amount"];
            currency?: components["schemas"]["Currency"];
            suggestedBudget?: components["schemas"]["Amount"];
            quantityWanted?: components["schemas"]["Quantity"];
            note?: components["schemas"]["LongText"];
            category?: components["schemas"]["ItemCategory"];
            isMustHave?: boolean;
            acceptsSecondHand?: boolean;
            isGroupGift?: boolean;
        };
        ItemUpdate: {
            name?: components["schemas"]["ItemName"];
            sourceUrl?: components["schemas"]["Url"];
            imageUrl?: components["schemas"]["Url"];
            photoId?: components["schemas"]["OptionalId"];
            price?: components["schemas"]["Amount"];
            currency?: components["schemas"]["Currency"];
            suggestedBudget?: components["schemas"]["Amount"];
            quantityWanted?: components["schemas"]["Quantity"];
            note?: components["schemas"]["LongText"];
            category?: components["schemas"]["ItemCategory"];
            isMustHave?: boolean;
            acceptsSecondHand?: boolean;
            isGroupGift?: boolean;
            editedAt?: components["schemas"]["EditedAt"];
        };
        ItemOrder: {
            itemIds: components["schemas"]["Id"][];
            editedAt?: components["schemas"]["EditedAt"];
        };
        /** @description An active claim, as an owner sees it. */
        Claim: {
            id: components["schemas"]["Id"];
            itemId: components["schemas"]["Id"];
            registryId: components["schemas"]["Id"];
            /** @enum {string} */
            source: "guest" | "recorded" | "owned";
            /** @description Equal for the claims of one guest token in one registry. Null unless `source` is `guest`. */
            guestId: string | null;
            /** @description Null when `source` is `owned`. */
            giverName: string | null;
            message: components["schemas"]["LongText"];
            contact: components["schemas"]["Contact"];
            quantity: components["schemas"]["Quantity"];
            amount: components["schemas"]["Amount"];
            isReceived: boolean;
            isThanked: boolean;
            createdAt: components["schemas"]["Timestamp"];
        };
        /** @description `amount` is required for a group gift, and refused for any other item. */
        ClaimCreate: {
            id?: components["schemas"]["Id"];
            slug: string;
            itemId: components["schemas"]["Id"];
            giverName: components["schemas"]["GiverName"];
            message?: components["schemas"]["LongText"];
            contact?: components["schemas"]["Contact"];
            quantity?: components["schemas"]["Quantity"];
            amount?: components["schemas"]["PledgeAmount"];
        };
        GuestClaim: {
            id: components["schemas"]["Id"];
            itemId: components["schemas"]["Id"];
            giverName: components["schemas"]["GiverName"];
            message: components["schemas"]["LongText"];
            quantity: components["schemas"]["Quantity"];
            amount: components["schemas"]["Amount"];
            createdAt: components["schemas"]["Timestamp"];
        };
        /** @description Without `giverName` the item is recorded as already owned. `amount` is required for a group gift. */
        GiftRecord: {
            id?: components["schemas"]["Id"];
            giverName?: components["schemas"]["GiverName"];
            quantity?: components["schemas"]["Quantity"];
            amount?: components["schemas"]["PledgeAmount"];
        };
        ClaimUpdate: {
            isReceived?: boolean;
            isThanked?: boolean;
            editedAt?: components["schemas"]["EditedAt"];
        };
        ChecklistEntry: {
            id: components["schemas"]["Id"];
            category: components["schemas"]["ChecklistCategory"];
            /** @description For a default entry its text in the user's language. */
            label: string;
            /** @description A default entry's text in each language, so that a language change shows offline. Null once renamed. */
            labels: {
                fr: string;
                en: string;
            } | null;
            done: boolean;
            isDefault: boolean;
            templateKey: string | null;
            linkedItemId: components["schemas"]["OptionalId"];
            position: number;
        };
        ChecklistEntryCreate: {
            id?: components["schemas"]["Id"];
            category: components["schemas"]["ChecklistCategory"];
            label: components["schemas"]["ChecklistLabel"];
        };
        ChecklistEntryUpdate: {
            label?: components["schemas"]["ChecklistLabel"];
            done?: boolean;
            linkedItemId?: components["schemas"]["OptionalId"];
            editedAt?: components["schemas"]["EditedAt"];
        };
        ProductInfo: {
            url: string;
            name: string | null;
            imageUrl: string | null;
            /** @description Only from product metadata. */
            price: number | null;
            currency: string | null;
            /** @description A price found elsewhere on the page, offered as a suggestion. */
            priceCandidate: {
                price: number;
                currency: string | null;
            } | null;
        };
        /** @description `claimCount`, `valueShares` and `unpricedItemCount` are absent while the owner hides claims. */
        Stats: {
            /** @description The last 30 calendar days in the user's time zone, oldest first. */
            days: {
                /** Format: date */
                date: string;
                viewCount: number;
            }[];
            totalViews: number;
            uniqueVisitors: number;
            claimCount?: number;
            /** @description One element per currency, largest `totalAmount` first. */
            valueShares?: {
                currency: string;
                givenAmount: number;
                totalAmount: number;
            }[];
            unpricedItemCount?: number;
        };
        PublicRegistry: {
            version: number;
            title: string;
            /** @description Absent unless `showBabyName` is on. */
            babyName?: string | null;
            welcome: components["schemas"]["LongText"];
            dueDate: components["schemas"]["CalendarDate"];
            birthDate: components["schemas"]["CalendarDate"];
            birthMessage?: components["schemas"]["LongText"];
            birthPhoto?: components["schemas"]["Photo"];
            items: components["schemas"]["PublicItem"][];
        };
        PublicItem: {
            id: components["schemas"]["Id"];
            name: string;
            sourceUrl?: components["schemas"]["Url"];
            photo?: components["schemas"]["Photo"];
            price: components["schemas"]["Amount"];
            currency: string;
            suggestedBudget?: components["schemas"]["Amount"];
            note?: components["schemas"]["LongText"];
            category?: components["schemas"]["ItemCategory"];
            isMustHave?: boolean;
            acceptsSecondHand?: boolean;
            isGroupGift?: boolean;
            quantityWanted: number;
            quantityGiven: number;
            amountPledged?: number;
            status: components["schemas"]["ItemStatus"];
            /** @description Absent unless `showGiverNames` is on. */
            giverNames?: string[];
        };
    };
    responses: {
        /** @description An error. */
        Problem: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/problem+json": components["schemas"]["Problem"];
            };
        };
        /** @description The signed-in user. */
        User: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["User"];
            };
        };
        /** @description The registry, without its items. */
        Registry: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["Registry"];
            };
        };
        /** @description The item. */
        Item: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["Item"];
            };
        };
        /** @description The entry. */
        ChecklistEntry: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["ChecklistEntry"];
            };
        };
        /** @description All of the user's data, without secrets. */
        AccountExport: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": {
                    user: components["schemas"]["User"];
                    registries: Record<string, never>[];
                    checklist: components["schemas"]["ChecklistEntry"][];
                };
            };
        };
    };
    parameters: {
        Id: components["schemas"]["Id"];
        Slug: string;
    };
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The server reaches its database. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        /** @enum {string} */
                        status: "ok";
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    requestSignIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInRequest"];
            };
        };
        responses: {
            /** @description The mail server accepted the message. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    verifySignIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInProof"];
            };
        };
        responses: {
            /** @description A new session. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Session"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Revoked. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    getAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["User"];
            default: components["responses"]["Problem"];
        };
    };
    updateAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AccountUpdate"];
            };
        };
        responses: {
            200: components["responses"]["User"];
            default: components["responses"]["Problem"];
        };
    };
    deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Blocked. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    exportAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["AccountExport"];
            default: components["responses"]["Problem"];
        };
    };
    createExportLink: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A short-lived address that downloads the export without a session. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        url: string;
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    downloadExport: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                token: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["AccountExport"];
            default: components["responses"]["Problem"];
        };
    };
    listRegistries: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The user's registries, oldest first, without their items. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        registries: components["schemas"]["Registry"][];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createRegistry: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RegistryCreate"];
            };
        };
        responses: {
            201: components["responses"]["Registry"];
            default: components["responses"]["Problem"];
        };
    };
    getRegistry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The registry with its items, in the owners' order. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RegistryWithItems"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteRegistry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    updateRegistry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RegistryUpdate"];
            };
        };
        responses: {
            200: components["responses"]["Registry"];
            default: components["responses"]["Problem"];
        };
    };
    regenerateLink: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["Registry"];
            default: components["responses"]["Problem"];
        };
    };
    createItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ItemCreate"];
            };
        };
        responses: {
            201: components["responses"]["Item"];
            default: components["responses"]["Problem"];
        };
    };
    reorderItems: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ItemOrder"];
            };
        };
        responses: {
            /** @description The stored order, which differs from the request if a later reorder won. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ItemOrder"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    uploadPhoto: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
                photoId: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/octet-stream": string;
            };
        };
        responses: {
            /** @description Stored. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Photo"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    inviteCoOwner: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    email: components["schemas"]["Email"];
                };
            };
        };
        responses: {
            200: components["responses"]["Registry"];
            default: components["responses"]["Problem"];
        };
    };
    revokeInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["Registry"];
            default: components["responses"]["Problem"];
        };
    };
    removeCoOwner: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Only the creator remains. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    listInvitations: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Pending invitations to the user's e-mail address. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        invitations: components["schemas"]["Invitation"][];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    acceptInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            200: components["responses"]["Registry"];
            default: components["responses"]["Problem"];
        };
    };
    declineInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Declined. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    deleteItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    updateItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ItemUpdate"];
            };
        };
        responses: {
            200: components["responses"]["Item"];
            default: components["responses"]["Problem"];
        };
    };
    recordGift: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["GiftRecord"];
            };
        };
        responses: {
            201: components["responses"]["Item"];
            default: components["responses"]["Problem"];
        };
    };
    createClaim: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClaimCreate"];
            };
        };
        responses: {
            /** @description The claim. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["GuestClaim"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    cancelClaim: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Cancelled. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    updateClaim: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ClaimUpdate"];
            };
        };
        responses: {
            200: components["responses"]["Item"];
            default: components["responses"]["Problem"];
        };
    };
    resetClaim: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Cancelled. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    resetGuestClaims: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Cancelled. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    listChecklistEntries: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The user's entries, by position. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": {
                        entries: components["schemas"]["ChecklistEntry"][];
                    };
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    createChecklistEntry: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChecklistEntryCreate"];
            };
        };
        responses: {
            201: components["responses"]["ChecklistEntry"];
            default: components["responses"]["Problem"];
        };
    };
    deleteChecklistEntry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    updateChecklistEntry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChecklistEntryUpdate"];
            };
        };
        responses: {
            200: components["responses"]["ChecklistEntry"];
            default: components["responses"]["Problem"];
        };
    };
    fetchProduct: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    /** Format: http-url */
                    url: string;
                };
            };
        };
        responses: {
            /** @description What the page says of its product. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ProductInfo"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    getStats: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The registry's statistics. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Stats"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    submitReceipt: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    receipt: string;
                };
            };
        };
        responses: {
            200: components["responses"]["User"];
            default: components["responses"]["Problem"];
        };
    };
    registerPushToken: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": {
                    token: string;
                    /** @enum {string} */
                    platform: "ios" | "android";
                };
            };
        };
        responses: {
            /** @description Stored. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
    getPublicRegistry: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                slug: components["parameters"]["Slug"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The guest page, or its data for a client that accepts only JSON. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                    "application/json": components["schemas"]["PublicRegistry"];
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    streamRegistryEvents: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                slug: components["parameters"]["Slug"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The stream. It closes when the slug stops being valid. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/event-stream": string;
                };
            };
            default: components["responses"]["Problem"];
        };
    };
    recordView: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                slug: components["parameters"]["Slug"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Handled. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Problem"];
        };
    };
}
